import { createFakeNotifier } from "../fakeNotifier";

const FIRE_AT = new Date("2027-05-11T10:00:00Z");

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-05-01T00:00:00Z") }));

test("rejects the 65th pending notification", async () => {
  const notifier = createFakeNotifier();
  for (let index = 0; index < 64; index++) await notifier.schedule(`${index}`, FIRE_AT, "題", "");

  await expect(notifier.schedule("64", FIRE_AT, "題", "")).rejects.toThrow("limit of 64");
});

test("delivers only the reminders that are due", async () => {
  const notifier = createFakeNotifier();
  await notifier.schedule("due", FIRE_AT, "題", "");
  await notifier.schedule("later", new Date("2027-05-12T10:00:00Z"), "題", "");
  jest.setSystemTime(FIRE_AT);

  notifier.deliverDue();

  expect(notifier.getDelivered()).toMatchObject([{ id: "due" }]);
  expect(await notifier.pending()).toMatchObject([{ id: "later" }]);
});
