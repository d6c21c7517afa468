import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "./ServicesContext";

// Queries read SQLite: they run offline, and only a write makes them stale. Unused results are
// dropped at once, so that no form ever starts from an old copy.
const QUERY_DEFAULTS = { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 };

export function StoredDataProvider({ children }) {
  const { database } = useServices();
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(() => database.subscribe(() => client.invalidateQueries()), [database, client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
