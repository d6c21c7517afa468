import "./preview.css";
import "./accessibilityFocus";
import "./dragClicks";

import { registerRootComponent } from "expo";

import { createLauncher } from "../../actions/createLauncher";
import AppRoot from "../../components/AppRoot";
import { loadSample } from "../loadSample";
import { SAMPLE_FACTORIES } from "../samples";
import { createPreviewFakes, createPreviewServices } from "./createPreviewServices";
import DevPanel from "./DevPanel";
import { persistStores } from "./previewState";
import { getSampleSheetUri } from "./sampleSheet";

/** AppState on the web follows this event. */
function simulateForeground() {
  document.dispatchEvent(new Event("visibilitychange"));
}

/** `parameter` is a name in SAMPLE_FACTORIES, or a sample as JSON. */
async function loadPreviewSample(services, parameter) {
  const sample = SAMPLE_FACTORIES[parameter]?.() ?? JSON.parse(parameter);
  let firstPagePath = null;

  await loadSample(services, sample, async () => {
    if (firstPagePath !== null) return services.photos.copyPage(firstPagePath);
    firstPagePath = await services.photos.importPage(getSampleSheetUri());
    return firstPagePath;
  });
}

export async function startPreview({ sampleParameter, statePatches }) {
  const { fakes, stores } = createPreviewFakes();
  const { getState, setState } = persistStores(stores);
  // A parent who has data has already answered the notification prompt.
  if (sampleParameter !== null) {
    fakes.notifier.setPermission(sampleParameter === "firstLaunch" ? "undetermined" : "granted");
  }
  setState(statePatches);

  const services = await createPreviewServices(fakes, stores);
  if (sampleParameter !== null) await loadPreviewSample(services, sampleParameter);

  const controls = { getState, setState, simulateForeground, services };
  globalThis.ashitakuDev = controls;

  const launchApp = createLauncher(services);
  registerRootComponent(() => (
    <>
      <AppRoot launchApp={launchApp} />
      <DevPanel controls={controls} stores={stores} />
    </>
  ));
}
