/** Checks the exported bundles and the native permissions. `npm run build` runs it last. */
import path from "node:path";
import { checkBundles } from "./checkBundles";
import { checkPermissions } from "./checkPermissions";

const appDirectory = path.join(__dirname, "../../packages/app");

checkBundles(appDirectory);
checkPermissions(appDirectory);
