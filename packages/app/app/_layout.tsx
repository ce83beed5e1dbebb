export { RootNavigator as default } from "../src/components/startup/RootNavigator";
