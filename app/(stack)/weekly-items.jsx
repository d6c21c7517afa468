import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ChildChips from "../../components/Child/ChildChips";
import AppText from "../../components/common/AppText";
import Page from "../../components/common/Page";
import QueryFallback from "../../components/common/QueryFallback";
import DaysOffSection from "../../components/Routine/DaysOffSection";
import WeeklyItemSection from "../../components/Routine/WeeklyItemSection";
import { SPACING } from "../../constants/theme";
import { useChild, useChildren } from "../../contexts/ChildrenContext";
import { useTheme } from "../../contexts/ThemeContext";
import { loadWeeklyRules } from "../../database/routine";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";

const TITLE = "いつもの持ち物";

export default function WeeklyItemsScreen() {
  const { colors } = useTheme();
  const children = useChildren();
  const initialChild = useChild(useLocalSearchParams().childId) ?? children[0];
  const [childId, setChildId] = useState(initialChild?.id ?? null);
  const query = useDatabaseQuery(["routine", "weeklyRules"], loadWeeklyRules);

  if (!query.data) {
    return (
      <Page title={TITLE}>
        <QueryFallback query={query} />
      </Page>
    );
  }

  const { weeklyItems, pauses } = query.data;
  const items = weeklyItems.filter((item) => item.childId === childId);
  // Items that were entered before any child was registered must stay accessible.
  const hasNoneChip = childId === null || weeklyItems.some((item) => item.childId === null);

  return (
    <Page title={TITLE}>
      {children.length > 0 && (
        <View style={styles.chips}>
          <ChildChips
            label="お子さま"
            value={childId}
            hasNoneChip={hasNoneChip}
            onChange={setChildId}
          />
        </View>
      )}
      {items.length === 0 && (
        <AppText color={colors.secondaryText} style={styles.introduction}>
          毎週持っていくものを登録すると、その曜日の持ち物と前日の通知に入ります。
        </AppText>
      )}
      <WeeklyItemSection childId={childId} items={items} />
      <DaysOffSection
        childId={childId}
        pauses={pauses.filter((pause) => pause.childId === childId)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges.
  chips: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  introduction: { paddingHorizontal: SPACING.sm }
});
