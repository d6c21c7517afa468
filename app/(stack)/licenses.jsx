import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import ListBody from "../../components/common/ListBody";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import { COLORS } from "../../constants/colors";
import licenses from "../../constants/licenses.json";
import { SPACING } from "../../constants/theme";

function renderLicense({ item: { name, license, copyright } }) {
  return (
    <Card style={styles.card}>
      <AppText isBold>{name}</AppText>
      <AppText size="small" color={COLORS.secondaryText}>
        {[license, copyright].filter(Boolean).join("\n")}
      </AppText>
    </Card>
  );
}

export default function LicensesScreen() {
  return (
    <Screen>
      <ScreenHeader title="ライセンス" />
      <ListBody
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={renderLicense}
        ListHeaderComponent={
          <AppText size="caption" color={COLORS.secondaryText} style={styles.introduction}>
            あしたくは、次のオープンソースソフトウェアとフォントを使っています。
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.md }
});
