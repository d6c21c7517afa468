import { getScan } from "../../database/scans";
import { openPhoto } from "../../hooks/navigation";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import Touchable from "../common/Touchable";
import SheetThumbnail from "../Scan/SheetThumbnail";

/** Shows the page that `event` was read from, and opens it at the event's box. */
export default function SourceThumbnail({ event: { scanId, reading }, style }) {
  const { data: scan } = useDatabaseQuery(["scans", "byId"], getScan, scanId);
  if (!scan) return null;

  const pageIndex = reading?.pageIndex ?? 0;
  const boundingBox = reading?.boundingBox ?? null;
  return (
    <Touchable
      label={scan.pagePaths.length > 0 ? "おたよりの写真を見る" : "おたよりの文章を見る"}
      onPress={() => openPhoto(scanId, pageIndex, boundingBox)}
      style={style}
    >
      <SheetThumbnail scan={scan} pageIndex={pageIndex} />
    </Touchable>
  );
}
