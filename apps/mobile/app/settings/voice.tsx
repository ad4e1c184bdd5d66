export { VoiceSheet as default } from "../../src/components/settings/VoiceSheet";
