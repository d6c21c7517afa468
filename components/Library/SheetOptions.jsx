import FileStack from "lucide-react-native/icons/file-stack";
import Pin from "lucide-react-native/icons/pin";
import ScanText from "lucide-react-native/icons/scan-text";
import { addRemainingPdfPages } from "../../actions/batch";
import { setScanPinned } from "../../actions/scans";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReading } from "../../hooks/useReading";
import { useTask } from "../../hooks/useTask";
import { countRemainingPdfPages } from "../../utils/scan";
import Row from "../common/Row";
import Section from "../common/Section";
import SwitchRow from "../common/SwitchRow";

function getReadingHint(scan, isOffline) {
  if (isOffline) return "オフラインのため読み取れません";
  return scan.text === "" ? "読み取ると、中の言葉でさがせるようになります。" : null;
}

/** What can be done with a stored sheet. */
export default function SheetOptions({ scan }) {
  const services = useServices();
  const readAndReview = useReading();
  const isOffline = useIsOffline();
  const remainingPageCount = countRemainingPdfPages(scan);

  const [changePinned] = useTask(
    (isPinned) => setScanPinned(services, scan.id, isPinned),
    "保存できませんでした"
  );
  const [readRemainingPages] = useTask(
    async () => readAndReview([await addRemainingPdfPages(services, scan.id)]),
    "読み取りを始められませんでした"
  );

  return (
    <Section footnote={getReadingHint(scan, isOffline)}>
      <SwitchRow icon={Pin} label="よく見る" isOn={scan.isPinned} onChange={changePinned} />
      {remainingPageCount > 0 && (
        <Row
          icon={FileStack}
          tone="primary"
          label={`続きを読み取る（あと${remainingPageCount}ページ）`}
          isDisabled={isOffline}
          onPress={readRemainingPages}
        />
      )}
      <Row
        icon={ScanText}
        tone="primary"
        label="もう一度読み取る"
        isDisabled={isOffline}
        onPress={() => readAndReview([scan])}
      />
    </Section>
  );
}
