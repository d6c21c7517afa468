const { getDefaultConfig } = require("expo/metro-config");

// Every release bundle, local or on EAS, loads this file. The address is compiled into the bundle,
// so a build without a usable one could never read a sheet.
function assertReaderUrl(readerUrl) {
  if (URL.canParse(readerUrl) && new URL(readerUrl).protocol === "https:") return;
  throw new Error(
    `EXPO_PUBLIC_READER_URL is ${JSON.stringify(readerUrl) ?? "not set"}; a production build ` +
      "needs the HTTPS address of the reading service, such as https://reader.example.com"
  );
}

if (process.env.NODE_ENV === "production") assertReaderUrl(process.env.EXPO_PUBLIC_READER_URL);

module.exports = getDefaultConfig(__dirname);
