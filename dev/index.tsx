import "@expo/metro-runtime";
import { AppRoot } from "@pendage/app/src/AppRoot";
import { registerRootComponent } from "expo";
import { ServicesPublisher } from "./src/appServices";
import { createDevServices } from "./src/createDevServices";
import { PreviewShell } from "./src/PreviewShell";

registerRootComponent(() => (
  <PreviewShell>
    <AppRoot createServices={createDevServices}>
      <ServicesPublisher />
    </AppRoot>
  </PreviewShell>
));
