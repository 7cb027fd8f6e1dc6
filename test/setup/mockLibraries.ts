// Libraries with native code that the app imports directly. The rest reach the
// app through DeviceServices, for which tests pass test/fakeDevice.tsx.

jest.mock("@lodev09/react-native-true-sheet", () => ({
  ...require("@lodev09/react-native-true-sheet/mock"),
  TrueSheet: require("./TrueSheetMock").default,
}))
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
jest.mock("react-native-localize", () => ({
  ...require("react-native-localize/mock/jest"),
  uses24HourClock: jest.fn(() => false),
}))
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)

// MMKV switches to memory under Jest, but still imports its native bridge.
jest.mock("react-native-nitro-modules", () => ({}))

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock")
)
jest.mock("react-native-reanimated/lib/module/initializers", () => ({
  initializeReanimatedModule: () => {},
}))
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/lib/module/mock"),
  __esModule: true,
  useReducedMotion: jest.fn(() => false),
}))
