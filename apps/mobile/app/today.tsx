// The link that the widgets open.
export { ReturnToToday as default } from "../src/components/shell/ReturnToToday";
