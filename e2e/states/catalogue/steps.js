import { chooseFiles, getControl, getField, openTab, pressButton } from "../../support/controls";
import { setFakeState, simulateForeground } from "../../support/preview";

// Each function returns a step: an async function of the page.

export function pressButtons(...buttonNames) {
  return async (page) => {
    for (const name of buttonNames) await getControl(page, "button", name).first().click();
  };
}

export function selectControl(role, name) {
  return (page) => getControl(page, role, name).first().click();
}

export function fillField(fieldName, text) {
  return (page) => getField(page, fieldName).last().fill(text);
}

export function switchTab(name) {
  return (page) => openTab(page, name);
}

export function chooseFile(buttonName, name, buffer) {
  const file = { name, mimeType: name.endsWith(".jpg") ? "image/jpeg" : "application/zip", buffer };
  return (page) => chooseFiles(page, buttonName, file);
}

/** Changes the fakes as the parent would change the phone's settings: outside the app. */
export function patchFakes(patchesByStore) {
  return async (page) => {
    await setFakeState(page, patchesByStore);
    await simulateForeground(page);
  };
}

export function readCandidates(candidates, buttonName = "読み取る") {
  return async (page) => {
    await setFakeState(page, { reader: { mode: "fixed", candidates } });
    await pressButton(page, buttonName);
  };
}

/** After `callCount` more calls, the method never returns, so progress stays on screen. */
export function suspendService(serviceName, methodName, callCount) {
  return (page) =>
    page.evaluate(
      ([name, method, count]) => {
        const service = globalThis.ashitakuDev.services[name];
        const callMethod = service[method];
        let remainingCount = count;
        service[method] = (...parameters) =>
          remainingCount-- > 0 ? callMethod(...parameters) : new Promise(() => {});
      },
      [serviceName, methodName, callCount]
    );
}
