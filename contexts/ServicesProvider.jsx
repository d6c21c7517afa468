import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorScreen from "../components/common/ErrorScreen";
import { logError } from "../utils/logError";
import { ServicesContext } from "./ServicesContext";

/** Opens the stored data behind the splash screen, which stays up while `isWaiting`. */
export default function ServicesProvider({ launchApp, isWaiting = false, children }) {
  const [launch, setLaunch] = useState(null);
  const isReady = launch !== null && !isWaiting;

  const openStoredData = useCallback(() => {
    launchApp().then(
      (services) => setLaunch({ services }),
      (error) => {
        logError(error);
        setLaunch({ error });
      }
    );
  }, [launchApp]);

  useEffect(openStoredData, [openStoredData]);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  function retryLaunch() {
    setLaunch(null);
    openStoredData();
  }

  if (!isReady) return null;
  if (launch.services) return <ServicesContext value={launch.services}>{children}</ServicesContext>;
  return (
    <SafeAreaProvider>
      <ErrorScreen
        title="データを開けませんでした"
        detail={
          "保存したデータは消えていません。\n空き容量とアプリの更新を確認して、\nもう一度お試しください。"
        }
        onRetry={retryLaunch}
      />
    </SafeAreaProvider>
  );
}
