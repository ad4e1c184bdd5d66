export { Onboarding as default } from "../src/components/onboarding/Onboarding";
