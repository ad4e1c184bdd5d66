export { ImportSheet as default } from "../../src/components/backup/ImportSheet";
