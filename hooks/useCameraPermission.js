import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useForegroundListener } from "./useForegroundListener";

/**
 * Asks on first use, and follows a change made in the system settings. `permission` is null until
 * known, and "undetermined" while `requestPermission` would prompt again.
 */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState(null);

  const requestPermission = useCallback(
    () =>
      camera
        .getPermission()
        .then((current) => (current === "undetermined" ? camera.requestPermission() : current))
        .then(setPermission, () => setPermission("denied")),
    [camera]
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);
  // It does not prompt, because Android's prompt itself ends with a return to the foreground.
  useForegroundListener(useCallback(() => camera.getPermission().then(setPermission), [camera]));

  return { permission, requestPermission };
}
