import FileText from "lucide-react-native/icons/file-text";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { setScanTitle } from "../../actions/scans";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { openPhoto } from "../../hooks/navigation";
import { useTask } from "../../hooks/useTask";
import { getSourceKind } from "../../utils/scan";
import { formatDefaultTitle, formatSheetExtent, formatSheetTitle } from "../../utils/scanText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";
import PillButton from "../Scan/PillButton";
import SheetThumbnail from "../Scan/SheetThumbnail";
import SheetTitleDialog from "./SheetTitleDialog";

const THUMBNAIL_WIDTH = 72;

function SheetContent({ scan }) {
  if (getSourceKind(scan) === "text") {
    return (
      <View>
        <AppText size="caption" numberOfLines={5}>
          {scan.text}
        </AppText>
        <View style={styles.textLink}>
          <PillButton icon={FileText} label="全文を見る" onPress={() => openPhoto(scan.id)} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.pages}>
      {scan.pagePaths.map((path, index) => (
        <Touchable
          key={path}
          label={`${index + 1}ページ目を見る`}
          onPress={() => openPhoto(scan.id, index)}
        >
          <SheetThumbnail scan={scan} pageIndex={index} width={THUMBNAIL_WIDTH} />
        </Touchable>
      ))}
      {scan.pagePaths.length === 0 && <SheetThumbnail scan={scan} width={THUMBNAIL_WIDTH} />}
    </View>
  );
}

export default function SheetSummary({ scan }) {
  const services = useServices();
  const { colors } = useTheme();
  const { today } = useClock();
  const { showDialog } = useDialogs();
  const details = [scan.title && formatDefaultTitle(scan, today), formatSheetExtent(scan)];

  const [editTitle] = useTask(async () => {
    const title = await showDialog(SheetTitleDialog, { initialTitle: scan.title ?? "" });
    if (title !== undefined) await setScanTitle(services, scan.id, title);
  }, "保存できませんでした");

  return (
    <Card isPadded>
      <View style={styles.titles}>
        <View style={styles.texts}>
          <AppText role="heading" size="heading" isBold>
            {formatSheetTitle(scan, today)}
          </AppText>
          <AppText size="caption" color={colors.secondaryText}>
            {details.filter(Boolean).join("・")}
          </AppText>
        </View>
        {scan.status === "done" && (
          <IconButton
            icon={Pencil}
            size={19}
            label="タイトルを変更"
            color={colors.secondaryText}
            onPress={editTitle}
          />
        )}
      </View>
      <SheetContent scan={scan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexDirection: "row", alignItems: "flex-start" },
  texts: { flex: 1 },
  textLink: { alignItems: "flex-start", marginTop: SPACING.xs },
  pages: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm }
});
