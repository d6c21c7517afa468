import { addToBatch } from "../actions/batch";
import { useDialogs } from "../contexts/DialogContext";
import { useScanSession } from "../contexts/ScanSessionContext";
import { useServices } from "../contexts/ServicesContext";
import { describeInputProblems } from "../utils/failureTexts";
import { useTask } from "./useTask";

const toImageInput = (uri) => ({ kind: "image", uri });

/** The ways to put photos and files on the capture screen. `onAdded` runs when any was added. */
export function useSheetImport(onAdded) {
  const services = useServices();
  const { showAlert } = useDialogs();
  const { childChoice } = useScanSession();

  const [importInputs, isImporting] = useTask(async (getInputs, shouldContinueSheet) => {
    const inputs = await getInputs();
    const options = { chosenChildId: childChoice.get().childId, shouldContinueSheet };
    const { addedCount, problems } = await addToBatch(services, inputs, options);
    if (addedCount > 0) onAdded?.();
    if (problems.length > 0) showAlert(describeInputProblems(problems));
  }, "取り込めませんでした");

  async function takePicture(camera) {
    services.haptics.tap();
    return [toImageInput(await camera.takePicture())];
  }

  async function pickImages(selectionLimit) {
    return (await services.photoLibrary.pickImages(selectionLimit)).map(toImageInput);
  }

  return {
    isImporting,
    capturePage: (camera) => importInputs(() => takePicture(camera), true),
    pickPages: (selectionLimit) => importInputs(() => pickImages(selectionLimit), true),
    pickFiles: () => importInputs(() => services.filePicker.pickFiles(), false)
  };
}
