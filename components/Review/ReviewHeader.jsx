import X from "lucide-react-native/icons/x";
import { COMPACT_FONT_SCALE } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { goBack } from "../../hooks/navigation";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import ScreenHeader from "../common/ScreenHeader";

/** `progress` is the sheet's { number, count } within a batch, or null. */
export default function ReviewHeader({ progress }) {
  const { colors } = useTheme();
  return (
    <ScreenHeader
      title="読み取り結果の確認"
      leading={<IconButton icon={X} label="閉じる" onPress={goBack} />}
      trailing={
        progress && (
          <AppText
            size="small"
            isBold
            isCentered
            color={colors.secondaryText}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {`${progress.number}/${progress.count}`}
          </AppText>
        )
      }
    />
  );
}
