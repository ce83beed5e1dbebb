export { LayerListScreen as default } from "../../src/components/layers/LayerListScreen";
