import { test as baseTest, expect } from "@playwright/test";

import { PREVIEW_URL, READER_URL } from "./addresses";

/** Every test also fails on an uncaught error, and on any outgoing request but POST /read. */
export const test = baseTest.extend({
  screenshotDirectory: [null, { option: true }],

  outgoingRequests: [
    async ({ context }, use) => {
      const requests = [];
      context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        const isAppFile = origin === PREVIEW_URL && request.method() === "GET";
        if (!isAppFile && protocol !== "data:")
          requests.push(`${request.method()} ${request.url()}`);
      });
      await use(requests);
      expect(requests.filter((request) => request !== `POST ${READER_URL}/read`)).toEqual([]);
    },
    { auto: true }
  ],

  uncaughtErrors: [
    async ({ page }, use) => {
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true }
  ]
});

export { expect };
