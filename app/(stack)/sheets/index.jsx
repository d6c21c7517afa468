import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ChildFilterChips from "../../../components/Child/ChildFilterChips";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import AddSheetButtons from "../../../components/Library/AddSheetButtons";
import SearchField from "../../../components/Library/SearchField";
import SheetList from "../../../components/Library/SheetList";
import { SPACING } from "../../../constants/theme";

export default function SheetsScreen() {
  const [text, setText] = useState(useLocalSearchParams().query ?? "");
  const [filter, setFilter] = useState("all");

  return (
    <Screen>
      <ScreenHeader title="おたより" />
      <SearchField
        label="おたよりを検索"
        placeholder="おたよりの中の言葉でさがす"
        text={text}
        onChange={setText}
        style={styles.search}
      />
      <ChildFilterChips value={filter} onChange={setFilter} />
      <SheetList filter={filter} text={text} />
      {text === "" && <AddSheetButtons />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm }
});
