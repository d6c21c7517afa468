import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/theme";
import { getFlagReasons } from "../../utils/review";
import { validateReviewForm } from "../../utils/reviewForm";
import Card from "../common/Card";
import Checkbox from "../common/Checkbox";
import IconButton from "../common/IconButton";
import RowGroup from "../common/RowGroup";
import TextField from "../common/TextField";
import ItemEditor from "../Event/ItemEditor";
import KindRow from "../Event/KindRow";
import NoteField from "../Event/NoteField";
import TimeRow from "../Event/TimeRow";
import CandidateHeader from "./CandidateHeader";
import CandidateSummary from "./CandidateSummary";
import FlagReasons from "./FlagReasons";
import SourceExcerpt from "./SourceExcerpt";
import UpdateOffer from "./UpdateOffer";

/** The props after `form` are one element of getReviewStates. */
export default memo(function CandidateCard({
  scan,
  onChangeForm,
  form,
  isChecked,
  isRegistered,
  isUpdating,
  matchType,
  matchedEventId,
  difference
}) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const onChange = (patch) => onChangeForm(form.key, patch);
  const errors = validateReviewForm(form);
  const isExpanded = isEditorOpen || Boolean(errors.endTime || errors.items || errors.note);
  const reasons = form.isAddedByParent ? [] : getFlagReasons(form);
  const isFlagged = reasons.length > 0;
  const hasOffer = matchType === "changed" || matchType === "moved";
  const name = form.title || "新しい予定";

  function changeCheck(checked, shouldUpdate) {
    const updateEventId = shouldUpdate ? matchedEventId : null;
    onChange({ checked, confirmedEventId: matchedEventId, updateEventId });
  }

  return (
    <Card style={[styles.card, isFlagged && styles.flaggedCard]}>
      <View style={styles.line}>
        <Checkbox
          label={`${name}を登録する`}
          isLabelHidden
          isChecked={isChecked}
          isDisabled={!form.date}
          onChange={(checked) => changeCheck(checked, matchType === "changed")}
          style={styles.checkbox}
        />
        <CandidateHeader form={form} onChange={onChange} />
      </View>
      <View style={styles.indented}>
        <View style={styles.line}>
          <TextField
            label="タイトル"
            isLabelHidden
            placeholder="タイトル"
            size="heading"
            isBold
            multiline
            autoFocus={form.isAddedByParent && form.title === ""}
            value={form.title}
            error={isChecked ? errors.title : undefined}
            onChangeText={(title) => onChange({ title })}
            style={styles.title}
          />
          <IconButton
            icon={isExpanded ? ChevronUp : Pencil}
            size={18}
            label={`${name}の詳細を編集`}
            aria-expanded={isExpanded}
            color={COLORS.secondaryText}
            onPress={() => setIsEditorOpen(!isExpanded)}
            style={styles.expand}
          />
        </View>
        {!isExpanded && (
          <CandidateSummary
            form={form}
            isRegistered={isRegistered}
            onPress={() => setIsEditorOpen(true)}
          />
        )}
      </View>
      {(isFlagged || isExpanded || hasOffer) && (
        <View style={styles.evidence}>
          <FlagReasons reasons={reasons} />
          {form.source && (isFlagged || isExpanded) && (
            <SourceExcerpt scan={scan} source={form.source} />
          )}
          {hasOffer && (
            <UpdateOffer
              matchType={matchType}
              difference={difference}
              isAccepted={isUpdating}
              onChange={(isAccepted) => changeCheck(isAccepted, isAccepted)}
            />
          )}
        </View>
      )}
      {isExpanded && (
        <RowGroup>
          <TimeRow form={form} error={errors.endTime} onChange={onChange} />
          <KindRow form={form} onChange={onChange} />
          <ItemEditor form={form} onChange={onChange} />
          <NoteField form={form} error={errors.note} onChange={onChange} />
        </RowGroup>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10, paddingTop: SPACING.xs, borderWidth: 1, borderColor: COLORS.surface },
  flaggedCard: { borderColor: COLORS.warningOutline },
  line: { flexDirection: "row", alignItems: "flex-start" },
  checkbox: { justifyContent: "center", marginLeft: -10 },
  indented: { marginLeft: 34, marginTop: -SPACING.xs },
  title: { flex: 1 },
  expand: { marginRight: -SPACING.md },
  evidence: { gap: SPACING.sm, paddingBottom: SPACING.md }
});
