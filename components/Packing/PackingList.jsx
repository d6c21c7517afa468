import Share from "lucide-react-native/icons/share";
import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useChildren } from "../../contexts/ChildrenContext";
import { useClock } from "../../contexts/ClockContext";
import { listEventsBetween } from "../../database/events";
import { usePackingShare } from "../../hooks/usePackingShare";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import { formatDate } from "../../utils/dates";
import { countPackedItems, sortEventsByChild } from "../../utils/packing";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Footer from "../common/Footer";
import MascotMessage from "../common/MascotMessage";
import NotFoundMessage from "../common/NotFoundMessage";
import Page from "../common/Page";
import QueryFallback from "../common/QueryFallback";
import PackingEvent from "./PackingEvent";

/** Every event of `date` with its checklist, whatever the filter is. A reminder opens this. */
export default function PackingList({ date }) {
  const { today } = useClock();
  const query = useStoredQuery(listEventsBetween, {
    startDate: date,
    endDate: date,
    filter: "all"
  });
  const events = sortEventsByChild(query.data ?? [], useChildren());
  const sharePackingList = usePackingShare(date, events);
  const { packedCount, itemCount } = countPackedItems(events);
  const title = `${formatDate(date, today)}の支度`;

  if (events.length === 0) {
    return (
      <Page title={title}>
        {query.data ? (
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

  const footer = (
    <Footer>
      <Button label="家族に共有する" icon={Share} variant="outline" onPress={sharePackingList} />
    </Footer>
  );
  return (
    <Page title={title} footer={footer}>
      {events.map((event) => (
        <Card key={event.id} style={styles.card}>
          <PackingEvent event={event} />
          {event.items.length === 0 && (
            <AppText size="caption" color={COLORS.secondaryText} style={styles.remark}>
              持ち物の登録はありません
            </AppText>
          )}
          {Boolean(event.note) && (
            <AppText size="caption" color={COLORS.secondaryText} style={styles.remark}>
              {event.note}
            </AppText>
          )}
        </Card>
      ))}
      {itemCount > 0 &&
        (packedCount === itemCount ? (
          <MascotMessage expression="cheering" title="準備できました！" />
        ) : (
          <MascotMessage title={`持ち物は、あと${itemCount - packedCount}点です`} />
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  remark: { paddingBottom: SPACING.sm }
});
