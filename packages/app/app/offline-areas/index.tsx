export { OfflineAreasScreen as default } from "../../src/components/offline/OfflineAreasScreen";
