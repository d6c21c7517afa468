import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useClock } from "../../contexts/ClockContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getTitlePatch, toEventInput } from "../../utils/review";
import { listRowItemSuggestions, listTitleSuggestions } from "../../utils/reviewSuggestions";
import { describeSavedMatch, MERGED_ROW_TEXT } from "../../utils/reviewText";
import { validateEvent } from "../../utils/validation";
import SuggestionChip from "../common/SuggestionChip";
import TextField from "../common/TextField";
import CandidateDetails from "./CandidateDetails";
import CandidateHeader from "./CandidateHeader";
import CandidateItems from "./CandidateItems";
import ChipLine from "./ChipLine";
import DayChips from "./DayChips";
import FlagReasons from "./FlagReasons";
import SourceExcerpt from "./SourceExcerpt";
import UpdateOffer from "./UpdateOffer";

/** The content of an open row. */
export default function CandidateEditor({
  row,
  status,
  result,
  isMerged,
  onChange,
  onClose,
  onShowSheet
}) {
  const { colors } = useTheme();
  const { today } = useClock();
  const errors = validateEvent(toEventInput(row));
  const hasWords = result.pages.some((page) => page.lines.length > 0);
  const reasons = [
    ...status.flags.map(({ message }) => message),
    describeSavedMatch(status.match, today),
    isMerged && MERGED_ROW_TEXT
  ].filter(Boolean);

  return (
    <>
      <CandidateHeader row={row} status={status} onChange={onChange} onClose={onClose} />
      <View style={styles.evidence}>
        <FlagReasons reasons={reasons} />
        {status.offer && <UpdateOffer row={row} status={status} onChange={onChange} />}
        {row.source && <SourceExcerpt result={result} source={row.source} onPress={onShowSheet} />}
        {row.dayCount > 1 && <DayChips row={row} status={status} onChange={onChange} />}
      </View>
      <TextField
        label="タイトル"
        placeholder="予定の名前"
        size="heading"
        isBold
        multiline
        value={row.title}
        error={status.isChecked ? errors.title : undefined}
        onChangeText={(title) => onChange(getTitlePatch(title))}
        style={[styles.title, { borderColor: colors.outline }]}
      />
      <ChipLine>
        {listTitleSuggestions(row, status).map((title) => (
          <SuggestionChip
            key={title}
            label={title}
            hasIcon={false}
            spokenLabel={`タイトルを${title}にする`}
            onPress={() => onChange(getTitlePatch(title))}
          />
        ))}
      </ChipLine>
      <CandidateItems
        row={row}
        suggestions={listRowItemSuggestions(row, status)}
        error={Object.values(errors.items ?? {})[0]}
        onChange={onChange}
      />
      <CandidateDetails
        row={row}
        errors={errors}
        onChange={onChange}
        onPickWords={hasWords ? onShowSheet : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: SPACING.sm },
  title: { marginBottom: SPACING.xs, borderBottomWidth: StyleSheet.hairlineWidth }
});
