import Camera from "lucide-react-native/icons/camera";
import Button from "../../../components/common/Button";
import Footer from "../../../components/common/Footer";
import ListBody from "../../../components/common/ListBody";
import MascotMessage from "../../../components/common/MascotMessage";
import QueryFallback from "../../../components/common/QueryFallback";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import SheetRow from "../../../components/Scan/SheetRow";
import { SPACING } from "../../../constants/theme";
import { useScanSession } from "../../../contexts/ScanSessionContext";
import { listScans } from "../../../database/scans";
import { returnToTab } from "../../../hooks/navigation";
import { usePagedQuery } from "../../../hooks/useStoredQuery";

export default function SheetsScreen() {
  const { selectDraft } = useScanSession();
  const { query, loadMore } = usePagedQuery(listScans);

  function startNewScan() {
    selectDraft(null);
    returnToTab("/scan");
  }

  return (
    <Screen>
      <ScreenHeader title="おたより一覧" />
      <ListBody
        data={query.data}
        renderItem={({ item }) => <SheetRow scan={item} />}
        onEndReached={loadMore}
        bottomPadding={SPACING.lg}
        ListEmptyComponent={
          query.data ? (
            <MascotMessage
              title="おたよりはまだありません"
              detail={"撮影したおたよりと下書きは、\nここで見返せます。"}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      <Footer>
        <Button label="新しく撮影する" icon={Camera} onPress={startNewScan} />
      </Footer>
    </Screen>
  );
}
