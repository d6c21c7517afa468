import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from "react";
import { useForegroundListener } from "../hooks/useForegroundListener";
import { toDateString } from "../utils/dates";

const ClockContext = createContext(null);

export function ClockProvider({ children }) {
  const [now, setNow] = useState(() => new Date());
  const refreshNow = useCallback(() => setNow(new Date()), []);

  useForegroundListener(refreshNow);
  useEffect(() => {
    const timer = setTimeout(refreshNow, addHours(startOfHour(now), 1) - now);
    return () => clearTimeout(timer);
  }, [now, refreshNow]);

  const today = toDateString(now);
  const hour = now.getHours();
  const clock = useMemo(() => ({ today, hour }), [today, hour]);
  return <ClockContext value={clock}>{children}</ClockContext>;
}

export function useClock() {
  return useContext(ClockContext);
}
