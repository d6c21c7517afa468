import { createFakeKeyValueStorage } from "../../dev/fakeKeyValueStorage";
import { setUpActionTests } from "../../test/coreHelpers";
import { loadSettings } from "../settings";

setUpActionTests();

async function loadStoredSettings(json) {
  const storage = createFakeKeyValueStorage();
  await storage.setItem("settings", json);
  return (await loadSettings(storage)).get();
}

test("opens settings as version 1.0 stored them", async () => {
  const json =
    '{"reminderTime":"20:30","exportCalendarId":"7","eventFilter":"none","onboarded":true,"hasReadConsent":true}';

  expect(await loadStoredSettings(json)).toMatchObject({
    reminderTime: "20:30",
    exportCalendarId: "7",
    eventFilter: "none",
    onboarded: true,
    // The version 1 consent covered photos only, so the parent is asked again.
    readConsentVersion: 0
  });
});

test.each([null, "{", "[]"])("uses the defaults when %s is stored", async (json) => {
  expect(await loadStoredSettings(json)).toMatchObject({
    reminderTime: "19:00",
    exportCalendarId: null,
    eventFilter: "all",
    onboarded: false,
    readConsentVersion: 0
  });
});

test("replaces only an invalid field with its default", async () => {
  const settings = await loadStoredSettings('{"reminderTime":"25:00","onboarded":true}');

  expect(settings).toMatchObject({ reminderTime: "19:00", onboarded: true });
});

test("stores both of two concurrent updates", async () => {
  const storage = createFakeKeyValueStorage();
  const settings = await loadSettings(storage);

  await Promise.all([
    settings.update({ onboarded: true }),
    settings.update({ eventFilter: "none" })
  ]);

  expect((await loadSettings(storage)).get()).toMatchObject({
    onboarded: true,
    eventFilter: "none"
  });
});

test("keeps the snapshot when an update cannot be stored", async () => {
  const storage = createFakeKeyValueStorage();
  const settings = await loadSettings(storage);
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));

  await expect(settings.update({ reminderTime: "20:30" })).rejects.toThrow("disk full");

  expect(settings.get().reminderTime).toBe("19:00");
});
