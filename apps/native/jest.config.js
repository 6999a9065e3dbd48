const TRANSFORMED_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|heroui-native|uniwind|victory-native|@shopify|@lodev09|@hugeicons/react-native|@bacons|@orpc|d3-|internmap|its-fine|react-error-boundary";

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform["\\.[jt]sx?$"];
  const compilerOptions = {
    ...babelOptions,
    caller: { ...babelOptions.caller, supportsReactCompiler: true },
  };

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    testEnvironment: "<rootDir>/test/support/environment.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/support/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transform: {
      // The app's source runs through React Compiler, as it does in a build.
      "apps/native/src/.+\\.tsx?$": ["babel-jest", compilerOptions],
      ...preset.transform,
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/empty-stylesheet.js",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
    modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  };
}

// Rules and queries do not depend on the platform, so they run once.
const PLATFORM_TESTS = "<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}";
const PLAIN_TESTS = "<rootDir>/test/{domain,db,project}/**/*.test.{ts,tsx}";

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    createProject("ios", [PLATFORM_TESTS, PLAIN_TESTS]),
    createProject("android", [PLATFORM_TESTS]),
  ],
};
