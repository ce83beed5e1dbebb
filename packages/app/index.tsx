import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { AppRoot } from "./src/AppRoot";
import { createDeviceServices } from "./src/device/createDeviceServices";

registerRootComponent(() => <AppRoot createServices={createDeviceServices} />);
