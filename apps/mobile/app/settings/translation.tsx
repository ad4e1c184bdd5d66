export { TranslationSheet as default } from "../../src/components/settings/TranslationSheet";
