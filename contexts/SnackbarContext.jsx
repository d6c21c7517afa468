import { createContext, useCallback, useContext, useState } from "react";
import MessageSnackbar from "../components/common/MessageSnackbar";

const SnackbarContext = createContext(null);

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback(
    (message) => setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message })),
    []
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <MessageSnackbar
          key={snackbar.key}
          message={snackbar.message}
          onDismiss={() => setSnackbar(null)}
        />
      )}
    </SnackbarContext>
  );
}

export function useShowSnackbar() {
  return useContext(SnackbarContext);
}
