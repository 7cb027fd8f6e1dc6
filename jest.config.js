const { availableParallelism } = require("node:os")

// These packages ship untranspiled code or ES modules.
const TRANSFORMED_PACKAGES = [
  "(@[^/]+/)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "immer",
  "react-redux",
  "standard-navigation",
]

// Android repeats the tests of the device services, which differ by platform, and
// `test:app` selects the acceptance checks among its flows.
const TEST_MATCH_BY_PLATFORM = {
  ios: ["**/__tests__/*.test.{ts,tsx}", "**/flows/*.test.{ts,tsx}"],
  android: [
    "**/device/__tests__/*.test.{ts,tsx}",
    "**/flows/{auth,jobInvoices,jobQuotes,maintenance,messaging,notifications,payments,requestService}.test.tsx",
  ],
}

function createProject(platform) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: [platform, "native"] },
    roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/scripts"],
    testMatch: TEST_MATCH_BY_PLATFORM[platform],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/flash-list/jestSetup",
      "<rootDir>/test/setup/mockLibraries.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/resetState.ts"],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/test/setup/SvgMock.tsx",
      "^lucide-react-native/icons/": "<rootDir>/test/setup/SvgMock.tsx",
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`,
    ],
  }
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core free, which on two cores means one worker.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Jest allows a worker half a second to exit, which a large heap can exceed.
  workerIdleMemoryLimit: "700MB",
  globalSetup: "<rootDir>/test/setup/globalSetup.ts",
  globalTeardown: "<rootDir>/test/setup/globalTeardown.ts",
  // The first test of a run also transforms every module that it loads.
  testTimeout: 120_000,
}
