import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import ErrorScreen from "../components/common/ErrorScreen";
import { STACK_OPTIONS } from "../constants/theme";
import AppProviders from "../contexts/AppProviders";
import { useSetting } from "../hooks/useStores";

// A screen opened by a link gets the tabs below it.
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }) {
  return (
    <ErrorScreen
      title="問題が発生しました"
      detail={"保存済みの予定は消えていません。\nもう一度お試しください。"}
      onRetry={retry}
    />
  );
}

export default function RootLayout() {
  const isOnboarded = useSetting("onboarded");
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(stack)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
