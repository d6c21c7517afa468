import { useEffect, useState } from "react";
import { useServices } from "../contexts/ServicesContext";

export function useIsOffline() {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => network.subscribe(setIsOffline), [network]);
  return isOffline;
}
