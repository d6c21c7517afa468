const { name, slug, scheme, version, android } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ["ios", "android", "web"],
  android: { package: android.package },
  web: { output: "single", lang: "ja" }
};
