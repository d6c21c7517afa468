import { useCallback, useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useForegroundListener } from "./useForegroundListener";

/** Asks on first use, and follows a change made in the system settings. Null until known. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    camera
      .getPermission()
      .then((current) => (current === "undetermined" ? camera.requestPermission() : current))
      .then(setPermission, () => setPermission("denied"));
  }, [camera]);

  useForegroundListener(useCallback(() => camera.getPermission().then(setPermission), [camera]));

  return permission;
}
