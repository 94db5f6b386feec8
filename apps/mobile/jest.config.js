const { availableParallelism } = require("node:os");

// jest-expo 59 warns unless React Native's preset has this older pattern, which it then replaces.
require("@react-native/jest-preset").transformIgnorePatterns = [
  "node_modules/(?!((jest-)?react-native|@react-native(-community)?)/)",
];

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
    // Large, and already CommonJS.
    "/node_modules/react-native/Libraries/Renderer/implementations/",
    "/node_modules/react-native-(screens|svg)/lib/commonjs/",
  ],
};

const unitProject = {
  ...sharedOptions,
  displayName: "unit",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
};

function createScreenProject(platform) {
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };

  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/set-up-screen-tests.ts"],
    clearMocks: true,
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // expo-router's testing library installs this mock, which lacks hooks that the drag list calls.
      "^react-native-reanimated/mock$": "<rootDir>/test/support/actual-reanimated.js",
      // gesture-handler imports from src/, which would load a second copy of Reanimated.
      "^react-native-reanimated/src/(.*)$": "react-native-reanimated/lib/module/$1",
    },
    transform: {
      // As in Metro's build, so that the tests see the effects of React Compiler's memoization.
      "/apps/mobile/src/.+\\.tsx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { ...caller, supportsReactCompiler: true } },
      ],
      // Jest has no UI runtime, and compiling Reanimated's own worklets is slow.
      "/node_modules/react-native-reanimated/.+\\.js$": [
        "babel-jest",
        { presets: [["babel-preset-expo", { worklets: false }]], caller },
      ],
      "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }],
    },
  };
}

module.exports = {
  // With a cold cache, a file's first test also transforms the screens that it opens.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker that has run the screen tests has a large heap, and can take over 500 ms to exit.
  workerGracefulExitTimeout: 5_000,
  projects: [unitProject, createScreenProject("ios"), createScreenProject("android")],
};
