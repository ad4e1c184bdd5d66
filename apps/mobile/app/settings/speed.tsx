export { SpeedSheet as default } from "../../src/components/settings/SpeedSheet";
