export { ReminderSheet as default } from "../../src/components/settings/ReminderSheet";
