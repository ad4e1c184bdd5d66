export { MoodSheet as default } from "../src/components/mood/MoodSheet";
