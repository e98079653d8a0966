const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const DEV_IMPORTS = {
  group: ["**/dev/**", "@doodhbahi/dev", "**/test/**"],
  message: "Production code must not import dev/ or test/.",
};
const SERVER_IMPORTS = {
  group: ["**/server/**"],
  message: "Only dev/ and tests may import the server.",
};
const MOBILE_IMPORTS = { group: ["**/mobile/**"], message: "Only dev/ may import the app." };
const NATIVE_IMPORTS = {
  regex:
    "^(expo-(?!font|status-bar|splash-screen)|@sentry/|@react-native-|react-native-(ble-plx|maps))",
  message: "Only mobile/adapters may import a native capability.",
};

function restrictImports(...patterns) {
  return { "no-restricted-imports": ["error", { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/android", "**/ios", "dev/output"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    // Despite its name, this resolver is the one that understands package "exports".
    settings: { "import/resolver": { typescript: true }, react: { version: "19.2" } },
    rules: {
      eqeqeq: "error",
      "import/default": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["server/**", "dev/**", "**/test/**", "**/bench/**", ".ci/**", "**/*.config.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["mobile/test/**", "mobile/bench/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["domain/src/**"],
    rules: restrictImports(DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS, {
      regex: "^(node:|react|expo|pg$)",
      message: "The domain has no I/O and no UI.",
    }),
  },
  { files: ["server/src/**"], rules: restrictImports(DEV_IMPORTS, MOBILE_IMPORTS) },
  {
    files: ["mobile/**"],
    ignores: ["mobile/test/**", "mobile/bench/**"],
    rules: restrictImports(DEV_IMPORTS, SERVER_IMPORTS, NATIVE_IMPORTS),
  },
  { files: ["mobile/adapters/**"], rules: restrictImports(DEV_IMPORTS, SERVER_IMPORTS) },
  {
    files: ["mobile/{screens,components,navigation}/**"],
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          callees: { exclude: ["t", "bindFilter", "form\\.\\w+", "navigation\\.\\w+"] },
          "jsx-attributes": {
            include: [
              "label",
              "title",
              "detail",
              "message",
              "hint",
              "placeholder",
              "accessibilityLabel",
              "accessibilityHint",
            ],
          },
        },
      ],
    },
  },
]);
