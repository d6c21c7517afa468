import { getScan } from "../database/scans";
import { useDatabaseRecord } from "./useDatabaseQuery";

export function useScan(scanId) {
  return useDatabaseRecord(["scans", "byId"], getScan, scanId);
}
