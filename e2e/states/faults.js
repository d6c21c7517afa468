/** Lets `setDatabaseReads` intercept the database that the preview is about to open. */
export function installDatabaseFaults(page) {
  return page.addInitScript(() => {
    function wrapRead(read) {
      return async (...query) => {
        if (globalThis.databaseReadMode === "failing") throw new Error("injected read failure");
        if (globalThis.databaseReadMode === "pending") await new Promise(() => {});
        return read(...query);
      };
    }

    let controls;
    Object.defineProperty(globalThis, "ashitakuDev", {
      get: () => controls,
      set(value) {
        controls = value;
        const { openDatabase } = controls.services;
        controls.services.openDatabase = async () => {
          const connection = await openDatabase();
          const { getAllAsync, getFirstAsync } = connection;
          return {
            ...connection,
            getAllAsync: wrapRead(getAllAsync),
            getFirstAsync: wrapRead(getFirstAsync)
          };
        };
      }
    });
  });
}

/** A step. `mode` is "working", "failing", or "pending", which never answers. */
export function setDatabaseReads(mode) {
  return (page) => page.evaluate((value) => (globalThis.databaseReadMode = value), mode);
}

/** A step. After `callCount` more calls, the method never returns, so progress stays on screen. */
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
