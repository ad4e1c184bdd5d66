export { GoalSheet as default } from "../../src/components/goal/GoalSheet";
