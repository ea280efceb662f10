// A zone with daylight saving time, so date rules are tested across its changes.
process.env.TZ = "Europe/London";

const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "culori",
  "fractional-indexing",
  "kdbush",
  "p-timeout",
  "suncalc",
  "supercluster",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(assets|dev|test)/(.*)$": "<rootDir>/$1/$2",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1",
  },
  setupFiles: ["<rootDir>/test/setup/mock-crypto.ts", "<rootDir>/test/setup/mock-localization.ts"],
};

const screenConfig = {
  ...sharedConfig,
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/mock-native-modules.ts",
    "<rootDir>/test/setup/fake-clock.ts",
  ],
};

module.exports = {
  // The first screen test also waits for Babel to compile React Native.
  testTimeout: 600_000,
  workerIdleMemoryLimit: "1GB",
  projects: [
    { ...sharedConfig, displayName: "logic", testMatch: ["**/*.test.ts"] },
    { ...screenConfig, preset: "jest-expo/ios", testMatch: ["**/*.test.tsx"] },
    { ...screenConfig, preset: "jest-expo/android", testMatch: ["**/acceptance/*.test.tsx"] },
  ],
};
