import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useChecklists } from "../../hooks/useChecklists";
import { useOneOffItemDialog } from "../../hooks/useOneOffItemDialog";
import { useChecklistShare } from "../../hooks/usePackingShare";
import { getPackingProgress } from "../../utils/checklist";
import { formatRemainingCount, NO_ITEMS_TEXT } from "../../utils/checklistText";
import { formatDate } from "../../utils/dates";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Footer from "../common/Footer";
import IconButton from "../common/IconButton";
import MascotMessage from "../common/MascotMessage";
import NotFoundMessage from "../common/NotFoundMessage";
import Page from "../common/Page";
import QueryFallback from "../common/QueryFallback";
import PackingSection from "./PackingSection";

function listRemarks({ event, items }) {
  const hasNothingToCheck = items.length === 0 && event.kind !== "deadline";
  return [hasNothingToCheck && NO_ITEMS_TEXT, event?.note].filter(Boolean);
}

/** The whole checklist of `date`, whatever the filter is. A reminder opens this. */
export default function PackingList({ date }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const { query, checklists } = useChecklists([date]);
  const sections = checklists?.[0] ?? [];
  const shareChecklist = useChecklistShare(date, sections);
  const askForItem = useOneOffItemDialog(date);
  const { remainingCount, isComplete } = getPackingProgress(sections);
  const title = `${formatDate(date, today)}の支度`;

  if (sections.length === 0) {
    return (
      <Page title={title}>
        {checklists ? (
          <NotFoundMessage
            title="この日の予定はありません"
            detail="変更または削除された可能性があります。"
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Page>
    );
  }

  const addButton = (
    <IconButton icon={Plus} label="持ち物を追加" onPress={() => askForItem("持ち物を追加")} />
  );
  const footer = (
    <Footer>
      <Button label="家族に共有する" icon={Share} variant="outline" onPress={shareChecklist} />
    </Footer>
  );
  return (
    <Page title={title} trailing={addButton} footer={footer}>
      {sections.map((section) => (
        <Card key={section.key} style={styles.card}>
          <PackingSection date={date} section={section} />
          {listRemarks(section).map((remark) => (
            <AppText key={remark} size="caption" color={colors.secondaryText} style={styles.remark}>
              {remark}
            </AppText>
          ))}
        </Card>
      ))}
      {isComplete && <MascotMessage expression="cheering" title="準備できました！" />}
      {remainingCount > 0 && (
        <MascotMessage title={`持ち物は、${formatRemainingCount(remainingCount)}`} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  remark: { paddingBottom: SPACING.sm }
});
