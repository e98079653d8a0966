const { dirname, join } = require("node:path");

// Packages that ship JSX, Flow or ES modules.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "uuid",
  "standard-navigation",
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    // The Node build of axios makes real requests without XMLHttpRequest.
    moduleNameMapper: {
      "^axios$": join(dirname(require.resolve("axios/package.json")), "dist/node/axios.cjs"),
    },
  };
}

module.exports = {
  projects: ["android", "ios"].map(defineProject),
  globalSetup: "<rootDir>/test/support/startServer.mjs",
  globalTeardown: "<rootDir>/test/support/stopServer.mjs",
  testTimeout: 120_000,
};
