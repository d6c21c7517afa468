import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import { StyleSheet, View } from "react-native";
import { SPACING, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useEventFilter } from "../../hooks/useEventFilter";
import { useOneOffItemDialog } from "../../hooks/useOneOffItemDialog";
import CardLink from "./CardLink";

const ADD_LABEL = "あしたの持ち物を追加";

export default function TomorrowActions({ date }) {
  const { colors } = useTheme();
  const { filter, filteredChild } = useEventFilter();
  const askForItem = useOneOffItemDialog(date, filter);

  function openWeeklyItems() {
    router.navigate({ pathname: "/weekly-items", params: { childId: filteredChild?.id } });
  }

  return (
    <View style={[styles.actions, { borderTopColor: colors.divider }]}>
      <CardLink
        icon={Plus}
        label={ADD_LABEL}
        color={colors.primary}
        onPress={() => askForItem(ADD_LABEL)}
      />
      <CardLink
        icon={Repeat}
        label="いつもの持ち物"
        color={colors.secondaryText}
        onPress={openWeeklyItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { ...SPLIT_LINE_STYLE, marginTop: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth }
});
