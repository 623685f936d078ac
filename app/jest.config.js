module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/native/setup.js"],
  // Generous, because the first render in a file compiles React Native.
  testTimeout: 120_000,
};
