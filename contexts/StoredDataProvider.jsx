import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useForegroundListener } from "../hooks/useForegroundListener";
import { useServices } from "./ServicesContext";

// Queries read SQLite: they run offline, and only a write makes them stale. Unused results are
// dropped at once, so that no form ever starts from an old copy.
const QUERY_DEFAULTS = { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 };

export function StoredDataProvider({ children }) {
  const { database } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  const refetchAll = useCallback(() => client.invalidateQueries(), [client]);

  useEffect(() => database.subscribe(refetchAll), [database, refetchAll]);
  // Permissions, calendars and the next reminder can change while the app is in the background.
  useForegroundListener(refetchAll);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
