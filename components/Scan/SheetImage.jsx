import FileText from "lucide-react-native/icons/file-text";
import ImageOff from "lucide-react-native/icons/image-off";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getQuarterTurnCount } from "../../utils/scan";
import { formatSheetExtent } from "../../utils/scanText";
import AppText from "../common/AppText";
import RotatedPageImage from "./RotatedPageImage";

// The edge of the stored photo that is on top once it is upright, by quarter turn count.
const UPRIGHT_TOP_EDGES = ["top", "left", "bottom", "right"];
const TEXT_COLUMN_COUNT = 18;
const MIN_LEGIBLE_WIDTH = 100;
const MAX_PREVIEW_LENGTH = 400;

/** A picture of a sheet in `size`: the top of a page, the start of a text, or a symbol. */
export default function SheetImage({ scan, pageIndex = 0, size, textStyle }) {
  const { photos } = useServices();
  const { colors } = useTheme();
  const path = scan.pagePaths[pageIndex];
  const iconSize = Math.max(20, size.width / 5);

  if (path) {
    const quarterTurnCount = getQuarterTurnCount(scan, pageIndex);
    return (
      <RotatedPageImage
        uri={photos.getThumbnailUri(path)}
        size={size}
        quarterTurnCount={quarterTurnCount}
        contentPosition={UPRIGHT_TOP_EDGES[quarterTurnCount]}
        fallback={<ImageOff size={iconSize} color={colors.outline} />}
      />
    );
  }

  if (scan.pdfPath || size.width < MIN_LEGIBLE_WIDTH) {
    const Icon = scan.pdfPath ? FileText : MessageSquareText;
    return (
      <View aria-hidden style={[styles.symbol, size, { backgroundColor: colors.primaryTint }]}>
        <Icon size={iconSize} color={colors.primaryText} />
        <AppText size="small" isBold color={colors.primaryText} maxFontSizeMultiplier={1}>
          {formatSheetExtent(scan)}
        </AppText>
      </View>
    );
  }

  const fontSize = size.width / (TEXT_COLUMN_COUNT + 2);
  const lineHeight = fontSize * 1.6;
  return (
    <View aria-hidden style={[size, { padding: fontSize, backgroundColor: colors.mutedSurface }]}>
      <AppText
        maxFontSizeMultiplier={1}
        numberOfLines={Math.floor((size.height - 2 * fontSize) / lineHeight)}
        style={[{ fontSize, lineHeight }, textStyle]}
      >
        {scan.text.slice(0, MAX_PREVIEW_LENGTH)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: "center", justifyContent: "center" }
});
