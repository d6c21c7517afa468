import { router } from "expo-router";
import { StyleSheet } from "react-native";
import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import ListBody from "../../../components/common/ListBody";
import Row from "../../../components/common/Row";
import Screen from "../../../components/common/Screen";
import ScreenHeader from "../../../components/common/ScreenHeader";
import licenses from "../../../constants/licenses.json";
import { SPACING } from "../../../constants/theme";
import { useTheme } from "../../../contexts/ThemeContext";

function renderPackage({ item: { name, license }, index }) {
  return (
    <Card style={styles.card}>
      <Row label={name} detail={license} onPress={() => router.navigate(`/licenses/${index}`)} />
    </Card>
  );
}

export default function LicensesScreen() {
  const { colors } = useTheme();
  return (
    <Screen>
      <ScreenHeader title="ライセンス" />
      <ListBody
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={renderPackage}
        ListHeaderComponent={
          <AppText size="caption" color={colors.secondaryText} style={styles.introduction}>
            あしたくは、次のオープンソースソフトウェアとフォントを使っています。
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  card: { marginBottom: SPACING.sm }
});
