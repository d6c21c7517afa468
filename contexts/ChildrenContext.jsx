import { createContext, useContext } from "react";
import ErrorScreen from "../components/common/ErrorScreen";
import { listChildren } from "../database/children";
import { useDatabaseQuery } from "../hooks/useDatabaseQuery";

const ChildrenContext = createContext([]);

/** Loads the registered children once for all screens and list rows. */
export function ChildrenProvider({ children }) {
  const query = useDatabaseQuery(["children", "list"], listChildren);
  if (query.data) return <ChildrenContext value={query.data}>{children}</ChildrenContext>;
  if (query.isPending) return null;
  return (
    <ErrorScreen
      title="読み込めませんでした"
      detail="もう一度お試しください。"
      onRetry={() => query.refetch()}
    />
  );
}

export function useChildren() {
  return useContext(ChildrenContext);
}

export function useChild(childId) {
  return useChildren().find((child) => child.id === childId) ?? null;
}
