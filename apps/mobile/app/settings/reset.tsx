export { ResetSheet as default } from "../../src/components/settings/ResetSheet";
