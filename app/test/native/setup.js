/* global jest */
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The real icon loads its font and renders again after the test has moved on.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-camera", () => require("./support/devices").expoCamera);
jest.mock("expo-audio", () => require("./support/devices").expoAudio);
jest.mock("expo-haptics", () => require("./support/devices").expoHaptics);
// Jest gives every asset the same number, which would make the sounds indistinguishable.
jest.mock("../../assets/sounds/counted.wav", () => "counted");
jest.mock("../../assets/sounds/flagged.wav", () => "flagged");
jest.mock("../../assets/sounds/complete.wav", () => "complete");
