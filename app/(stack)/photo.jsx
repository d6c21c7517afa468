import { useLocalSearchParams } from "expo-router";
import RecordFallback from "../../components/common/RecordFallback";
import PhotoViewer from "../../components/Scan/PhotoViewer";
import TextViewer from "../../components/Scan/TextViewer";
import { useScan } from "../../hooks/useScan";
import { parseBox } from "../../utils/pageGeometry";

export default function PhotoScreen() {
  const { scanId = "", pageIndex, box } = useLocalSearchParams();
  const query = useScan(scanId);
  const scan = query.data;
  if (!scan) return <RecordFallback query={query} recordName="写真" />;
  if (scan.pagePaths.length === 0) return <TextViewer text={scan.text} />;

  const hasPage = Number(pageIndex) in scan.pagePaths;
  return (
    <PhotoViewer
      scan={scan}
      initialIndex={hasPage ? Number(pageIndex) : 0}
      markedBox={hasPage ? parseBox(box) : null}
    />
  );
}
