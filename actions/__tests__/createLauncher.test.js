import { setUpActionTests } from "../../test/coreHelpers";
import { createTestServices } from "../../test/createTestServices";
import { createLauncher } from "../createLauncher";

setUpActionTests();

test("opens the database once for every launch in a runtime", async () => {
  const deviceServices = await createTestServices();
  const openDatabase = jest.spyOn(deviceServices, "openDatabase");
  const launchApp = createLauncher(deviceServices);

  await Promise.all([launchApp(), launchApp()]);
  await launchApp();

  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("starts again after a failed start", async () => {
  const deviceServices = await createTestServices();
  jest.spyOn(deviceServices, "openDatabase").mockRejectedValueOnce(new Error("injected failure"));
  const launchApp = createLauncher(deviceServices);

  await expect(launchApp()).rejects.toThrow("injected failure");

  await expect(launchApp()).resolves.toHaveProperty("database");
});
