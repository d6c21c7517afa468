import { getEvent } from "../../database/events";
import {
  describeEvents,
  describeReminders,
  setUpActionTests,
  startTestApp
} from "../../test/coreHelpers";
import { createEvent, createEventInput } from "../../test/factories";
import { saveEvent, setDeadlineSubmitted, setItemPacked } from "../events";

setUpActionTests();

function createPackedEvent() {
  return createEvent({ items: [{ label: "水筒", isPacked: true }, { label: "帽子" }] });
}

async function describeItems({ database }, eventId) {
  const { items } = await getEvent(database, eventId);
  return items.map((item) => `${item.isPacked ? "☑" : "□"}${item.label}`);
}

describe("saveEvent", () => {
  test("returns the event as it is stored", async () => {
    const services = await startTestApp();
    const input = createEventInput({ startTime: "09:30", labels: ["水筒"], remindEnabled: false });

    const { event } = await saveEvent(services, input);

    expect(await getEvent(services.database, event.id)).toEqual(event);
  });

  test.each(["'); DROP TABLE events; --", '["1"]', "123", "null", "𠮷野家👨‍👩‍👧\\"])(
    "stores the text %s unchanged",
    async (text) => {
      const services = await startTestApp();

      const input = createEventInput({ title: text, note: text, labels: [text] });
      const { event } = await saveEvent(services, input);

      expect(await getEvent(services.database, event.id)).toMatchObject({
        title: text,
        note: text,
        items: [{ label: text }]
      });
    }
  );

  test("rejects invalid input and stores nothing", async () => {
    const services = await startTestApp();

    await expect(saveEvent(services, createEventInput({ title: "　" }))).rejects.toThrow();

    expect(await describeEvents(services)).toEqual([]);
  });

  test("does not bring back a deleted event", async () => {
    const services = await startTestApp();

    await expect(saveEvent(services, createEventInput({ id: "deleted" }))).rejects.toThrow(
      "event deleted does not exist"
    );
  });

  test("keeps an item packed when items are reordered and added", async () => {
    const event = createPackedEvent();
    const services = await startTestApp({ events: [event] });
    const [bottle, hat] = event.items;

    const items = [hat, { id: "form-key", label: "タオル" }, bottle];
    await saveEvent(services, { ...event, title: "親子遠足", items });

    expect(await describeItems(services, event.id)).toEqual(["□帽子", "□タオル", "☑水筒"]);
  });

  test("clears isPacked of a renamed item", async () => {
    const event = createPackedEvent();
    const services = await startTestApp({ events: [event] });

    await saveEvent(services, { ...event, items: [{ ...event.items[0], label: "お弁当" }] });

    expect(await describeItems(services, event.id)).toEqual(["□お弁当"]);
  });

  test("keeps an item that was packed while the form was open", async () => {
    const event = createEvent({ labels: ["水筒"] });
    const services = await startTestApp({ events: [event] });

    await setItemPacked(services, event.items[0].id, true);
    await saveEvent(services, event);

    expect(await describeItems(services, event.id)).toEqual(["☑水筒"]);
  });

  test("clears isPacked when the date changes", async () => {
    const event = createPackedEvent();
    const services = await startTestApp({ events: [event] });

    await saveEvent(services, { ...event, date: "2027-05-13" });

    expect(await describeItems(services, event.id)).toEqual(["□水筒", "□帽子"]);
  });

  test("restores the reminder when a submitted deadline becomes an ordinary event", async () => {
    const event = createEvent({ kind: "deadline" });
    const services = await startTestApp({ events: [event] });
    await setDeadlineSubmitted(services, event.id, true);

    await saveEvent(services, { ...event, kind: "event" });

    expect(await describeReminders(services)).toEqual(["2027-05-11 19:00 明日は遠足"]);
  });
});
