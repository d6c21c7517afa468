const { name, slug, scheme, version, userInterfaceStyle, android, experiments } =
  require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  android: { package: android.package },
  web: { output: "single", lang: "ja" }
};
