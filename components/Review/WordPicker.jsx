import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { getItemsPatch, getTitlePatch } from "../../utils/review";
import { joinItemWords, joinTitleWords, listPageWords } from "../../utils/reviewPage";
import AppText from "../common/AppText";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import ChipLine from "./ChipLine";
import ToggleChip from "./ToggleChip";
import WordTarget from "./WordTarget";

/** The words of one line. The chosen ones become the title or items of the row in `entry`. */
export default function WordPicker({
  lines,
  lineIndex,
  isInline,
  onLineChange,
  onApply,
  onClose,
  ...targetProps
}) {
  const { haptics } = useServices();
  const [chosenIndexes, setChosenIndexes] = useState([]);
  const words = listPageWords(lines);
  const chosenWords = words.filter(({ index }) => chosenIndexes.includes(index));
  // A word that wraps is chosen across two lines, so the first line's part stays in view.
  const shownWords = words.filter(
    (word) => word.lineIndex === lineIndex || chosenWords.includes(word)
  );
  const Body = isInline ? View : ScrollView;

  function toggleWord(index) {
    setChosenIndexes(
      chosenIndexes.includes(index)
        ? chosenIndexes.filter((other) => other !== index)
        : [...chosenIndexes, index]
    );
  }

  function applyWords(getPatch, announcement) {
    haptics.tap();
    onApply(getPatch);
    setChosenIndexes([]);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function applyTitle() {
    const title = joinTitleWords(chosenWords);
    applyWords(() => getTitlePatch(title), `タイトルを${title}にしました`);
  }

  function applyItems() {
    const labels = joinItemWords(chosenWords);
    const getPatch = (items) => getItemsPatch([...items, ...labels]);
    applyWords(getPatch, `${labels.join("・")}を持ち物に追加しました`);
  }

  return (
    <>
      <Body>
        <View style={styles.header}>
          <AppText
            role="heading"
            isBold
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            使う言葉をタップ
          </AppText>
          <IconButton
            icon={ArrowUp}
            size={19}
            label="前の行"
            isDisabled={lineIndex === 0}
            onPress={() => onLineChange(lineIndex - 1)}
          />
          <IconButton
            icon={ArrowDown}
            size={19}
            label="次の行"
            isDisabled={lineIndex === lines.length - 1}
            onPress={() => onLineChange(lineIndex + 1)}
          />
          <IconButton icon={X} size={19} label="言葉を閉じる" onPress={onClose} />
        </View>
        <WordTarget {...targetProps} />
        <ChipLine>
          {shownWords.map(({ text, index }) => (
            <ToggleChip
              key={index}
              label={text}
              isSelected={chosenIndexes.includes(index)}
              onPress={() => toggleWord(index)}
            />
          ))}
        </ChipLine>
      </Body>
      <View style={styles.actions}>
        <Button
          label="タイトルにする"
          variant="outline"
          isDisabled={chosenWords.length === 0}
          onPress={applyTitle}
          style={styles.action}
        />
        <Button
          label="持ち物に追加"
          isDisabled={chosenWords.length === 0}
          onPress={applyItems}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  actions: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm }
});
