import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import ChildChips from "../../../components/Child/ChildChips";
import Chip from "../../../components/common/Chip";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import AddSheetButtons from "../../../components/Library/AddSheetButtons";
import SearchField from "../../../components/Library/SearchField";
import SheetList from "../../../components/Library/SheetList";
import { SPACING } from "../../../constants/theme";
import { useChildren } from "../../../contexts/ChildrenContext";

export default function SheetsScreen() {
  const [text, setText] = useState(useLocalSearchParams().query ?? "");
  const [filter, setFilter] = useState("all");
  const hasChildren = useChildren().length > 0;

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
      {hasChildren && (
        <ChildChips label="お子さまで絞り込む" value={filter} noneValue="none" onChange={setFilter}>
          <Chip label="すべて" value="all" isSelected={filter === "all"} onSelect={setFilter} />
        </ChildChips>
      )}
      <SheetList filter={filter} text={text} />
      {text === "" && <AddSheetButtons />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm }
});
