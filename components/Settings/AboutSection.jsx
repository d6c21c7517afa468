import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import { useServices } from "../../contexts/ServicesContext";
import { useTask } from "../../hooks/useTask";
import Row from "../common/Row";
import Section from "../common/Section";

export default function AboutSection() {
  const { system } = useServices();
  const [openMail] = useTask(
    () => system.openUrl(`mailto:${system.contactEmail}`),
    "メールアプリを開けませんでした",
    `${system.contactEmail} あてにご連絡ください。`
  );

  return (
    <Section title="このアプリについて">
      <Row icon={Info} label="バージョン" value={system.appVersion} />
      {system.contactEmail !== null && (
        <Row icon={Mail} label="お問い合わせ" trailingIcon={ExternalLink} onPress={openMail} />
      )}
      <Row icon={FileText} label="ライセンス" onPress={() => router.navigate("/licenses")} />
    </Section>
  );
}
