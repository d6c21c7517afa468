import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../components/common/RecordFallback";
import PhotoViewer from "../../components/Scan/PhotoViewer";
import { getScan } from "../../database/scans";
import { useStoredRecord } from "../../hooks/useStoredQuery";

export default function PhotoScreen() {
  const { scanId = "", pageIndex } = useLocalSearchParams();
  const query = useStoredRecord(getScan, scanId);
  if (!query.data) return <RecordFallback query={query} recordName="写真" />;
  const { pagePaths } = query.data;
  return (
    <PhotoViewer
      pagePaths={pagePaths}
      initialIndex={pagePaths[pageIndex] ? Number(pageIndex) : 0}
    />
  );
}
