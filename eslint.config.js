const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// From the screens down. A layer may import only its own directories and those of later layers.
const LAYERS = [
  ["app"],
  ["components", "contexts", "hooks"],
  ["actions"],
  ["database"],
  ["utils"],
  ["constants"]
];
const TEST_FILES = ["**/__tests__/**", "test/**"];

const layerZones = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...LAYERS.slice(0, index).flat(), "services", "dev", "test", "e2e", "server"],
  message: "Imports point from routes down to constants; services arrive through the entry."
}));
const serviceZone = {
  target: "services",
  from: ["app", "contexts", "hooks", "actions", "database", "dev", "test", "e2e", "server"],
  message: "Adapters depend on neither the use cases nor dev/."
};
const entryZone = {
  target: "index.js",
  from: ["dev", "test", "e2e", "server"],
  message: "The production entry does not import development code."
};
const serverZone = {
  target: "server/src",
  from: ["server/dev", "server/test", "server/bench"],
  message: "Production server code does not import development code."
};

module.exports = defineConfig([
  globalIgnores(["build/", "dist/", "coverage/", "test-results/", "**/.expo/", "api/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // React Compiler silently skips a component or hook with syntax that it does not support.
      "react-hooks/todo": "error"
    }
  },
  {
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, serviceZone, entryZone, serverZone] }
      ]
    }
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["server/**", "e2e/**", "scripts/**", "plugins/**", "**/*.config.js"],
    languageOptions: { globals: globals.node }
  },
  {
    // These rules assume React and Metro, and misread Playwright fixtures and Node code.
    files: ["server/**", "e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "expo/no-dynamic-env-var": "off" }
  }
]);
