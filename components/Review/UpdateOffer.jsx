import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import AppText from "../common/AppText";
import Checkbox from "../common/Checkbox";

const TEXTS = {
  changed: { title: "登録済みの予定から変わっています", label: "登録済みの予定を更新する" },
  moved: { title: "同じ名前の予定が別の日にあります", label: "その予定をこの日に移動する" }
};

export default function UpdateOffer({ matchType, difference, isAccepted, onChange }) {
  const { title, label } = TEXTS[matchType];
  return (
    <View style={styles.offer}>
      <AppText size="caption" isBold color={COLORS.info}>
        {title}
      </AppText>
      <AppText size="caption">{difference}</AppText>
      <Checkbox label={label} isChecked={isAccepted} onChange={onChange} />
      {matchType === "moved" && !isAccepted && (
        <AppText size="small" style={styles.remark}>
          移動しない場合は、別の予定として追加します。
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: COLORS.infoTint
  },
  remark: { paddingBottom: SPACING.sm }
});
