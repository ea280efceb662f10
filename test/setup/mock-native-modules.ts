import "react-native-gesture-handler/jestSetup";
import { Dimensions } from "react-native";

// React Native's mock has a fontScale of 2, which would select the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// expo-router's test library installs Reanimated's mock, which lacks hooks that the sheets use.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout engine, so FlashList needs fixed measurements to render its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// A ScrollView has no native view in Jest, so there is no offset to observe.
jest.mock("react-native-reanimated/lib/module/hook/useScrollOffset", () => ({
  useScrollOffset: () => require("react-native-reanimated").useSharedValue(0),
}));
