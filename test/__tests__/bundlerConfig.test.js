import { spawnSync } from "node:child_process";

const READER_URL = "https://reader.example.com";

function loadMetroConfig(environment, configPath = "./metro.config.js") {
  return spawnSync(process.execPath, ["--print", `require("${configPath}").cacheVersion`], {
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_PUBLIC_READER_URL: READER_URL,
      ...environment
    },
    encoding: "utf8"
  });
}

test.each([
  [{ EXPO_PUBLIC_READER_URL: undefined }, "EXPO_PUBLIC_READER_URL is not set"],
  [
    { EXPO_PUBLIC_READER_URL: "http://reader.example.com" },
    'EXPO_PUBLIC_READER_URL is "http://reader.example.com"'
  ],
  [
    { EXPO_PUBLIC_READER_URL: "reader.example.com" },
    'EXPO_PUBLIC_READER_URL is "reader.example.com"'
  ],
  [{ EXPO_PUBLIC_CONTACT_EMAIL: "support" }, 'EXPO_PUBLIC_CONTACT_EMAIL is "support"'],
  [{ EAS_BUILD_PROFILE: "production" }, "EXPO_PUBLIC_PRIVACY_POLICY_URL is not set"]
])("a production build fails with %j", (environment, expectedMessage) => {
  const { status, stderr } = loadMetroConfig(environment);

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});

test("a production build outside the stores needs only the reader address", () => {
  expect(loadMetroConfig({}).status).toBe(0);
});

test.each(["./metro.config.js", "./dev/metro.config.js"])(
  "%s uses another cache for another reader address",
  (configPath) => {
    const otherEnvironment = { EXPO_PUBLIC_READER_URL: "https://other.example.com" };

    expect(loadMetroConfig(otherEnvironment, configPath).stdout).not.toBe(
      loadMetroConfig({}, configPath).stdout
    );
  }
);
