// These packages publish untranspiled source or only ES modules.
const TRANSFORMED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "@dr.pogodin",
  "@shopify/flash-list",
  "p-limit",
  "yocto-queue"
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/__tests__/**/*.test.{js,jsx}"],
    modulePathIgnorePatterns: ["<rootDir>/(server|e2e|build|dist)/"],
    // Metro loads this package's source; its CommonJS build uses a JSX transform that React warns of.
    moduleNameMapper: {
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src"
    },
    transform: {
      // As in Metro, React Compiler runs on the app's code and not on its packages.
      "^(?!.*node_modules).*\\.jsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } }
      ],
      "\\.mjs$": "babel-jest"
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/"
    ],
    setupFiles: ["<rootDir>/test/setUpNativeMocks.js"]
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  // The first screen test of a cold run also transpiles the whole app.
  testTimeout: 120_000
};
