import Backpack from "lucide-react-native/icons/backpack";
import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { openPackingList } from "../../hooks/navigation";
import { usePackingShare } from "../../hooks/usePackingShare";
import { formatDate } from "../../utils/dates";
import { countPackedItems } from "../../utils/packing";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import Tag from "../common/Tag";
import Touchable from "../common/Touchable";
import PackingEvent from "./PackingEvent";

// A longer card would push the event list off the screen.
const VISIBLE_EVENT_COUNT = 3;

export default function PackingCard({ title, date, events }) {
  const { today } = useClock();
  const sharePackingList = usePackingShare(date, events);
  const { packedCount, itemCount } = countPackedItems(events);
  const hiddenEventCount = events.length - VISIBLE_EVENT_COUNT;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Backpack size={20} color={COLORS.primary} />
        <View style={styles.titles}>
          <AppText role="heading" isBold color={COLORS.primary}>
            {title}
          </AppText>
          {packedCount === itemCount ? (
            <Tag tone="success" label="準備できました" />
          ) : (
            <AppText size="small" color={COLORS.secondaryText}>
              {`${formatDate(date, today)}　${packedCount}/${itemCount}`}
            </AppText>
          )}
        </View>
        <IconButton
          icon={Share}
          size={18}
          label={`${title}を共有`}
          color={COLORS.secondaryText}
          onPress={sharePackingList}
          style={styles.share}
        />
      </View>
      {events.slice(0, VISIBLE_EVENT_COUNT).map((event) => (
        <PackingEvent key={event.id} event={event} />
      ))}
      {hiddenEventCount > 0 && (
        <Touchable onPress={() => openPackingList(date)} style={styles.more}>
          <AppText isBold isCentered color={COLORS.primary}>
            {`ほか${hiddenEventCount}件の持ち物を見る`}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6, borderWidth: 1, borderColor: COLORS.header },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingTop: 2 },
  titles: { ...SPLIT_LINE_STYLE, flex: 1, paddingVertical: SPACING.sm },
  share: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
  more: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }
});
