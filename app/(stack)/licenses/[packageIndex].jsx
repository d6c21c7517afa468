import { Redirect, useLocalSearchParams } from "expo-router";
import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import Page from "../../../components/common/Page";
import licenses from "../../../constants/licenses.json";
import { useTheme } from "../../../contexts/ThemeContext";

export default function LicenseTextScreen() {
  const { colors } = useTheme();
  const { packageIndex } = useLocalSearchParams();
  const entry = licenses.packages[Number(packageIndex)];
  if (!entry) return <Redirect href="/licenses" />;

  return (
    <Page title="ライセンス全文">
      <Card isPadded>
        <AppText isBold>{entry.name}</AppText>
        <AppText size="caption">{entry.copyright}</AppText>
        <AppText size="caption" color={colors.secondaryText} selectable>
          {licenses.texts[entry.textIndex]}
        </AppText>
      </Card>
    </Page>
  );
}
