const { z } = require("zod");

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const BUILD_SETTINGS = [
  {
    name: "EXPO_PUBLIC_READER_URL",
    schema: httpsUrlSchema,
    description: "the HTTPS address of the reading service, such as https://reader.example.com"
  },
  {
    name: "EXPO_PUBLIC_PRIVACY_POLICY_URL",
    schema: httpsUrlSchema,
    description: "the HTTPS address of the privacy policy",
    isOnlyForStores: true
  },
  {
    name: "EXPO_PUBLIC_CONTACT_EMAIL",
    schema: z.email(),
    description: "an email address for support",
    isOnlyForStores: true
  }
];

/** Throws when a value that is compiled into a release bundle is missing or unusable. */
function assertBuildSettings(environment) {
  const isStoreBuild = environment.EAS_BUILD_PROFILE === "production";
  for (const { name, schema, description, isOnlyForStores } of BUILD_SETTINGS) {
    const value = environment[name];
    const isOptional = isOnlyForStores && !isStoreBuild;
    if (z.validate(isOptional ? schema.optional() : schema, value)) continue;
    throw new Error(
      `${name} is ${JSON.stringify(value) ?? "not set"}; a production build needs ${description}`
    );
  }
}

/** Metro caches modules with these values inlined, but leaves the values out of its cache key. */
function getCacheVersion(environment) {
  return JSON.stringify(BUILD_SETTINGS.map(({ name }) => environment[name]));
}

module.exports = { assertBuildSettings, getCacheVersion };
