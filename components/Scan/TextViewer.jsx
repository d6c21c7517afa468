import Share from "lucide-react-native/icons/share";
import { useServices } from "../../contexts/ServicesContext";
import { useTask } from "../../hooks/useTask";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import Page from "../common/Page";

/** The viewer of a sheet that was pasted or shared as text. */
export default function TextViewer({ text }) {
  const { system } = useServices();
  const [shareText] = useTask(() => system.shareText(text), "共有できませんでした");
  return (
    <Page
      title="おたよりの文章"
      trailing={<IconButton icon={Share} label="この文章を共有" onPress={shareText} />}
    >
      <Card isPadded>
        <AppText selectable>{text}</AppText>
      </Card>
    </Page>
  );
}
