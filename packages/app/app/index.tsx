export { HomeScreen as default } from "../src/components/project/HomeScreen";
