export { ChecklistScreen as default } from "../src/components/checklist/ChecklistScreen";
