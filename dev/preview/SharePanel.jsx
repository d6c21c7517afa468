import { filePicker } from "../../services/filePicker";
import { addDaysToDate, toDateString } from "../../utils/dates";
import { getSampleSheetUri } from "./sampleSheet";

function createSampleMessage() {
  const [, month, day] = addDaysToDate(toDateString(new Date()), 7).split("-").map(Number);
  return `いもほり遠足のお知らせ\n${month}月${day}日にいもほり遠足に行きます。\n持ち物：長ぐつ、軍手、水筒`;
}

const INPUT_SOURCES = {
  Photo: () => [{ kind: "image", uri: getSampleSheetUri() }],
  Message: () => [{ kind: "text", text: createSampleMessage() }],
  URL: () => [{ kind: "url" }],
  "Files…": filePicker.pickFiles
};

/** Buttons that hand something to the app as another app's share sheet does. */
export default function SharePanel({ incomingShares }) {
  return Object.entries(INPUT_SOURCES).map(([label, getInputs]) => (
    <button key={label} onClick={async () => incomingShares.shareInputs(await getInputs())}>
      {label}
    </button>
  ));
}
