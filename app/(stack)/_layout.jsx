import { Stack } from "expo-router";
import { STACK_OPTIONS } from "../../constants/theme";

export default function StackLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
