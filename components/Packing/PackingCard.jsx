import Backpack from "lucide-react-native/icons/backpack";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { openPackingList } from "../../hooks/navigation";
import { useChecklistShare } from "../../hooks/usePackingShare";
import { useSetting } from "../../hooks/useStores";
import { getPackingProgress, splitSectionsByFilter } from "../../utils/checklist";
import {
  formatHiddenSections,
  formatRemainingCount,
  NO_ITEMS_TEXT
} from "../../utils/checklistText";
import { formatDate } from "../../utils/dates";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import Tag from "../common/Tag";
import CardLink from "./CardLink";
import PackingSection from "./PackingSection";

// A longer card would push the event list off the screen.
const VISIBLE_SECTION_COUNT = 4;

/** The part of a day's `sections` that the child filter shows. `children` end the card. */
export default function PackingCard({ title, date, sections, children }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const { shownSections, hiddenSections } = splitSectionsByFilter(
    sections,
    useSetting("eventFilter")
  );
  const shareChecklist = useChecklistShare(date, shownSections, hiddenSections);
  const { remainingCount, isComplete } = getPackingProgress(shownSections);
  const overflowCount = shownSections.length - VISIBLE_SECTION_COUNT;
  const remainingText = remainingCount > 0 ? ` ${formatRemainingCount(remainingCount)}` : "";
  const linkLabels = [
    overflowCount > 0 && `ほか${overflowCount}件の持ち物を見る`,
    hiddenSections.length > 0 && formatHiddenSections(hiddenSections)
  ].filter(Boolean);

  return (
    <Card
      style={[styles.card, { borderColor: remainingCount > 0 ? colors.primary : colors.divider }]}
    >
      <View style={styles.header}>
        <Backpack size={20} color={colors.primary} />
        <View style={styles.titles}>
          <AppText role="heading" isBold color={colors.primary}>
            {title}
          </AppText>
          {isComplete ? (
            <Tag tone="success" label="準備できました" />
          ) : (
            <AppText size="small" color={colors.secondaryText}>
              {formatDate(date, today) + remainingText}
            </AppText>
          )}
        </View>
        {shownSections.length > 0 && (
          <IconButton
            icon={Share}
            size={18}
            label={`${title}を共有`}
            color={colors.primary}
            onPress={shareChecklist}
            style={styles.share}
          />
        )}
      </View>
      {sections.length === 0 && (
        <AppText size="caption" color={colors.secondaryText} style={styles.emptyText}>
          {NO_ITEMS_TEXT}
        </AppText>
      )}
      {shownSections.slice(0, VISIBLE_SECTION_COUNT).map((section) => (
        <PackingSection key={section.key} date={date} section={section} />
      ))}
      {linkLabels.map((label) => (
        <CardLink
          key={label}
          icon={ChevronRight}
          label={label}
          color={colors.primary}
          onPress={() => openPackingList(date)}
        />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, borderWidth: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm
  },
  titles: { ...SPLIT_LINE_STYLE, flex: 1, paddingVertical: SPACING.sm },
  emptyText: { paddingBottom: SPACING.sm },
  share: { marginLeft: -SPACING.sm, marginRight: -SPACING.md }
});
