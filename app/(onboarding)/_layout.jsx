import { Stack } from "expo-router";
import { STACK_OPTIONS } from "../../constants/theme";

export const unstable_settings = { anchor: "welcome" };

export default function OnboardingLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
