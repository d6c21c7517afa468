import {
  describeEntries,
  restartApp,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createEvent, createEventInput } from "../../test/factories";
import { saveEvent } from "../events";

setUpActionTests();

const event = createEvent();

async function startWithAutoExport() {
  const services = await startTestApp({ events: [event] });
  await services.settings.update({ shouldExportNewEvents: true });
  return services;
}

test("a new event is exported", async () => {
  const services = await startWithAutoExport();

  await saveEvent(services, createEventInput({ title: "参観" }));

  expect(await describeEntries(services)).toEqual(["2027-05-12 参観"]);
});

test("an edit exports no earlier event", async () => {
  const services = await startWithAutoExport();

  await saveEvent(services, { ...event, date: "2027-05-13" });

  expect(await describeEntries(services)).toEqual([]);
});

test("an export that failed is made at the next launch", async () => {
  const services = await startWithAutoExport();
  services.calendar.setPermission("denied");
  await saveEvent(services, createEventInput({ title: "参観" }));
  services.calendar.setPermission("granted");

  await restartApp(services);

  expect(await describeEntries(services)).toEqual(["2027-05-12 参観"]);
});
