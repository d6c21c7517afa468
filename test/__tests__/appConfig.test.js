import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { dependencies, expo } from "../../package.json";

// Libraries' own manifests are merged in by Gradle, so introspection does not show them.
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join("node_modules", name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*name="([^"]+)"/g)
    ])
    .map((match) => match[1]);
}

describe("native configuration", () => {
  let ios;
  let androidManifest;
  let gradleProperties;

  beforeAll(() => {
    const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
      env: { ...process.env, EXPO_OFFLINE: "1" }
    });
    const { modResults } = JSON.parse(output)._internal;
    ios = modResults.ios;
    androidManifest = modResults.android.manifest.manifest;
    gradleProperties = modResults.android.gradleProperties;
  });

  test("asks Android only for permissions that the app uses", () => {
    const entries = androidManifest["uses-permission"].map((entry) => entry.$);
    const getName = (entry) => entry["android:name"];
    const blockedNames = entries.filter((entry) => entry["tools:node"] === "remove").map(getName);
    const names = new Set([...entries.map(getName), ...listLibraryPermissions()]);

    expect([...names].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.READ_CALENDAR",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
      "android.permission.WRITE_CALENDAR"
    ]);
  });

  test("switches Android's cloud backup off", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("excludes the app's data from Android's phone-to-phone transfer", () => {
    const rules = readFileSync("plugins/data_extraction_rules.xml", "utf8");

    expect(androidManifest.application[0].$["android:dataExtractionRules"]).toBe(
      "@xml/data_extraction_rules"
    );
    expect(rules.split("<device-transfer>")[1].match(/(?<=exclude domain=")\w+/g)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external"
    ]);
  });

  // The prebuilt module contains the scanner, whatever the plugin's option says.
  test("builds expo-camera from source, without the barcode scanner", () => {
    expect(expo.autolinking.android.buildFromSource).toEqual(["expo-camera"]);
    expect(gradleProperties).toContainEqual({
      type: "property",
      key: "expo.camera.barcode-scanner-enabled",
      value: "false"
    });
  });

  test("adopts the scene life cycle, which iOS 27 requires", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty("UISceneConfigurations");
  });

  test("follows the phone's light or dark mode", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("explains each iOS permission in Japanese, and declares no other", () => {
    const usageTexts = Object.entries(ios.infoPlist).filter(([key]) =>
      /UsageDescription/.test(key)
    );
    const calendarText =
      "予定をカレンダーに書き出し、変更や削除を反映するために、カレンダーを使います。";

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: "おたよりを撮影して予定を読み取るために、カメラを使います。",
      NSPhotoLibraryUsageDescription:
        "撮影済みのおたよりを選んで予定を読み取るために、写真を使います。",
      NSCalendarsUsageDescription: calendarText,
      NSCalendarsFullAccessUsageDescription: calendarText,
      // expo-dev-client removes this key from release builds, provided that the text is its own.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher")
    });
  });

  test("has no iOS entitlement but the share extension's app group", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.security.application-groups": ["group.app.ashitaku"]
    });
  });

  test("refuses plain HTTP on iOS outside the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true
    });
  });

  test("is named あしたく, with Japanese as its only language", () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleDisplayName: "あしたく",
      CFBundleDevelopmentRegion: "ja",
      CFBundleLocalizations: ["ja"]
    });
  });
});
