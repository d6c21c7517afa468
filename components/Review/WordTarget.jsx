import ChevronDown from "lucide-react-native/icons/chevron-down";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useDialogs } from "../../contexts/DialogContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDate } from "../../utils/dates";
import { listRowItems } from "../../utils/review";
import { getRowName } from "../../utils/reviewText";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import OptionDialog from "../common/OptionDialog";
import Touchable from "../common/Touchable";
import CandidateCheckbox from "./CandidateCheckbox";

const NEW_ROW = { date: null, title: "", items: [], newItemLabel: "" };

/** The row that chosen words go into. Without an `entry`, they start a new row. */
export default function WordTarget({
  entry,
  entries,
  lineMarks,
  onTargetChange,
  onChangeRow,
  onShowRow
}) {
  const { colors } = useTheme();
  const { today } = useClock();
  const { showDialog } = useDialogs();
  const row = entry?.row ?? NEW_ROW;
  const itemList = listRowItems(row).join("・");
  const formatRow = (someRow) =>
    `${someRow.date ? formatDate(someRow.date, today) : ""} ${getRowName(someRow)}`.trim();

  /** The dates on this line come first, since a line can hold several. */
  async function changeTarget() {
    const isOnLine = (other) => lineMarks.some(({ rowKey }) => rowKey === other.row.key);
    const otherDateMarks = lineMarks.filter(({ otherDate }) => otherDate);
    const listedEntries = [
      ...entries.filter(isOnLine),
      ...entries.filter((other) => !isOnLine(other) && !other.status.foldGroup)
    ];
    const options = [
      ...otherDateMarks.map(({ rowKey, otherDate }) => ({
        value: rowKey,
        label: formatRow({ ...NEW_ROW, date: otherDate.date })
      })),
      ...listedEntries.map((other) => ({ value: other.row.key, label: formatRow(other.row) })),
      { value: null, label: formatRow(NEW_ROW) }
    ];
    const rowKey = await showDialog(OptionDialog, {
      title: "どの予定に入れますか？",
      options,
      selectedValue: row.key ?? null
    });
    if (rowKey === undefined) return;
    onTargetChange(otherDateMarks.find((mark) => mark.rowKey === rowKey) ?? { rowKey });
  }

  return (
    <View style={[styles.target, { backgroundColor: colors.mutedSurface }]}>
      {entry && <CandidateCheckbox {...entry} onChange={(patch) => onChangeRow(row.key, patch)} />}
      <Touchable
        label={["入れる予定", formatRow(row), itemList].filter(Boolean).join("、")}
        onPress={changeTarget}
        style={[styles.row, !entry && styles.padded]}
      >
        <View style={styles.texts}>
          <AppText size="caption" isBold>
            {formatRow(row)}
          </AppText>
          {itemList !== "" && (
            <AppText size="small" color={colors.secondaryText}>
              {itemList}
            </AppText>
          )}
        </View>
        <ChevronDown size={15} color={colors.secondaryText} />
      </Touchable>
      {entry && (
        <IconButton
          icon={Pencil}
          size={17}
          label="リストで開く"
          color={colors.secondaryText}
          onPress={() => onShowRow(row.key)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.field
  },
  row: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs
  },
  padded: { paddingHorizontal: SPACING.md },
  texts: { flexShrink: 1 }
});
