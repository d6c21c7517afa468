import { getScan } from "../../database/scans";
import { openPhoto } from "../../hooks/navigation";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import Touchable from "../common/Touchable";
import PageThumbnail from "../Scan/PageThumbnail";

export default function SourceThumbnail({ scanId, style }) {
  const { data: scan } = useStoredQuery(getScan, scanId);
  if (!scan) return null;
  return (
    <Touchable label="おたよりの写真を見る" onPress={() => openPhoto(scanId)} style={style}>
      <PageThumbnail path={scan.pagePaths[0]} />
    </Touchable>
  );
}
