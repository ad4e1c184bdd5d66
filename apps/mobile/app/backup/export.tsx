export { ExportSheet as default } from "../../src/components/backup/ExportSheet";
