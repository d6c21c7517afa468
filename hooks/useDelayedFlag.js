import { useEffect, useState } from "react";

/** Returns true once `flag` has been true for `delayMs`, and false as soon as `flag` is false. */
export function useDelayedFlag(flag, delayMs) {
  const [hasDelayPassed, setHasDelayPassed] = useState(false);

  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setHasDelayPassed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayPassed(false);
    };
  }, [flag, delayMs]);

  return flag && hasDelayPassed;
}
