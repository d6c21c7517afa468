import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pointer from "lucide-react-native/icons/pointer";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPLIT_LINE_STYLE } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { formatDetails } from "../../utils/reviewText";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import Touchable from "../common/Touchable";
import DismissalRow from "../Event/DismissalRow";
import KindRow from "../Event/KindRow";
import NoteField from "../Event/NoteField";
import TimeRow from "../Event/TimeRow";

/** The fields that most rows leave empty. While they are folded, one line shows their values. */
export default function CandidateDetails({ row, errors, onChange, onPickWords }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = formatDetails(row);
  const isShown = isExpanded || Boolean(errors.endTime || errors.note);
  const Chevron = isShown ? ChevronUp : ChevronDown;

  return (
    <RowGroup>
      <View>
        {!isShown && details !== "" && (
          <AppText size="caption" color={colors.secondaryText}>
            {details}
          </AppText>
        )}
        <View style={styles.line}>
          <Touchable
            label="時刻・メモ"
            aria-expanded={isShown}
            onPress={() => setIsExpanded(!isShown)}
            style={styles.link}
          >
            <AppText size="caption" isBold color={colors.secondaryText}>
              時刻・メモ
            </AppText>
            <Chevron size={15} color={colors.secondaryText} />
          </Touchable>
          {onPickWords && (
            <Touchable label="おたよりから選ぶ" onPress={onPickWords} style={styles.link}>
              <Pointer size={17} color={colors.primary} />
              <AppText size="caption" isBold color={colors.primary} style={styles.linkText}>
                おたよりから選ぶ
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {isShown && <TimeRow form={row} error={errors.endTime} onChange={onChange} />}
      {isShown && <DismissalRow form={row} onChange={onChange} />}
      {isShown && <KindRow form={row} onChange={onChange} />}
      {isShown && <NoteField form={row} error={errors.note} onChange={onChange} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { ...SPLIT_LINE_STYLE, flexDirection: "row-reverse" },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6
  },
  linkText: { flexShrink: 1 }
});
