import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { listEventsBetween } from "../../database/events";
import { useStoredQuery } from "../../hooks/useStoredQuery";
import { useSetting } from "../../hooks/useStores";
import { formatDate } from "../../utils/dates";
import { getHolidayName } from "../../utils/holidays";
import AppText from "../common/AppText";
import QueryFallback from "../common/QueryFallback";
import { ADD_BUTTON_CLEARANCE } from "../Event/AddEventButton";
import EventList from "../Event/EventList";
import EventNotices from "../Event/EventNotices";
import MonthGrid from "./MonthGrid";

export default function MonthView() {
  const { today } = useClock();
  const { selectedDate, updateView } = useEventsView();
  const filter = useSetting("eventFilter");
  const query = useStoredQuery(listEventsBetween, {
    startDate: selectedDate,
    endDate: selectedDate,
    filter
  });
  const holidayName = getHolidayName(selectedDate);

  const header = (
    <View style={styles.header}>
      <EventNotices />
      <MonthGrid
        selectedDate={selectedDate}
        filter={filter}
        onSelect={(date) => updateView({ selectedDate: date })}
      />
      {holidayName && (
        <AppText size="caption" isBold isCentered color={COLORS.holiday}>
          {holidayName}
        </AppText>
      )}
    </View>
  );
  const emptyDay = (
    <AppText isCentered color={COLORS.secondaryText} style={styles.empty}>
      {`${formatDate(selectedDate, today)}の予定はありません`}
    </AppText>
  );

  return (
    <EventList
      events={query.data}
      hasFirstMonthHeading={false}
      bottomPadding={ADD_BUTTON_CLEARANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyDay : <QueryFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.md },
  empty: { paddingVertical: SPACING.lg }
});
