import X from "lucide-react-native/icons/x";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { usePickers } from "../../hooks/usePickers";
import { formatTime } from "../../utils/dates";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import ValueButton from "../common/ValueButton";

/** A picker for each of the form's time `fields`, and a button that clears the last one set. */
export default function TimeButtons({ fields, defaultTime, form, onChange }) {
  const { colors } = useTheme();
  const { pickTime } = usePickers();
  const setFields = fields.filter(({ name }) => form[name]);

  async function changeTime({ name, label }) {
    const time = await pickTime(label, form[name] ?? defaultTime);
    if (time) onChange({ [name]: time });
  }

  return (
    <View style={styles.times}>
      {fields.map((field, index) => (
        <Fragment key={field.name}>
          {index > 0 && <AppText aria-hidden>〜</AppText>}
          <ValueButton
            label={field.label}
            value={form[field.name] && formatTime(form[field.name])}
            placeholder={field.placeholder}
            onPress={() => changeTime(field)}
          />
        </Fragment>
      ))}
      {setFields.length > 0 && (
        <IconButton
          icon={X}
          size={17}
          label={`${setFields.at(-1).label}を消す`}
          color={colors.secondaryText}
          onPress={() => onChange({ [setFields.at(-1).name]: null })}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs
  },
  clear: { marginLeft: -SPACING.xs, marginRight: -SPACING.md }
});
