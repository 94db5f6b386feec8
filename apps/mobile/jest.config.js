// Packages that publish untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "fast-check",
  "pure-rand",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

const unitProject = {
  ...sharedOptions,
  displayName: "unit",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/set-up-screen-tests.ts"],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // expo-router's testing library installs this mock, which lacks hooks that the drag list calls.
      "^react-native-reanimated/mock$": "<rootDir>/test/support/actual-reanimated.js",
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [unitProject, createScreenProject("ios"), createScreenProject("android")],
};
