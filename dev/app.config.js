const { name, slug, scheme, version, android, experiments } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ["ios", "android", "web"],
  android: { package: android.package },
  web: { output: "single", lang: "ja" }
};
