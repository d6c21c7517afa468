import { defineConfig } from "vitest/config";

export default defineConfig({
  // The timeouts only catch a hang. They are long because OCR on a busy machine is slow.
  test: { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 30_000 } } }
});
