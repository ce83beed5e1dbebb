export { AssistantSettingsScreen as default } from "../../src/components/assistant/AssistantSettingsScreen";
