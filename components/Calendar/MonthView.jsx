import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useEventsView } from "../../contexts/EventsViewContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useMonthEvents } from "../../hooks/useMonthEvents";
import { formatDate } from "../../utils/dates";
import { getHolidayName } from "../../utils/holidays";
import { isSameMonth, shiftMonth } from "../../utils/monthGrid";
import AppText from "../common/AppText";
import QueryFallback from "../common/QueryFallback";
import { ADD_BUTTON_CLEARANCE } from "../Event/AddEventButton";
import EventList from "../Event/EventList";
import EventNotices from "../Event/EventNotices";
import EventsToolbar from "../Event/EventsToolbar";
import MonthGrid from "./MonthGrid";
import MonthStepper from "./MonthStepper";
import MonthSwiper from "./MonthSwiper";
import TodayButton from "./TodayButton";

function EmptyDay({ date, query }) {
  const { colors } = useTheme();
  const { today } = useClock();
  if (query.isError) return <QueryFallback query={query} />;
  if (query.isPending || query.isPlaceholderData) return null;
  return (
    <AppText isCentered color={colors.secondaryText} style={styles.empty}>
      {`${formatDate(date, today)}の予定はありません`}
    </AppText>
  );
}

export default function MonthView() {
  const { colors } = useTheme();
  const { today } = useClock();
  const { selectedDate, selectDate } = useEventsView();
  const query = useMonthEvents(selectedDate);
  const monthEvents = query.data ?? [];
  const holidayName = getHolidayName(selectedDate);

  function stepMonth(monthCount) {
    const firstDate = shiftMonth(selectedDate, monthCount);
    selectDate(isSameMonth(firstDate, today) ? today : firstDate);
  }

  const header = (
    <View style={styles.header}>
      <EventNotices />
      <EventsToolbar>
        <MonthStepper date={selectedDate} onStep={stepMonth} onSelect={selectDate} />
      </EventsToolbar>
      <MonthSwiper onStep={stepMonth}>
        <MonthGrid selectedDate={selectedDate} events={monthEvents} onSelect={selectDate} />
      </MonthSwiper>
      {holidayName && (
        <AppText size="caption" isBold isCentered color={colors.holiday}>
          {holidayName}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <EventList
        events={monthEvents.filter((event) => event.date === selectedDate)}
        hasFirstMonthHeading={false}
        // The grid takes most of the screen, and a busy day must not delay it.
        initialNumToRender={2}
        bottomPadding={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyDay date={selectedDate} query={query} />}
      />
      {!isSameMonth(selectedDate, today) && <TodayButton onPress={() => selectDate(today)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: SPACING.sm },
  empty: { paddingVertical: SPACING.md }
});
