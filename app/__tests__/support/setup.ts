import { setUpTests } from "react-native-reanimated"

jest.mock("@lodev09/react-native-true-sheet", () =>
  jest.requireActual("@lodev09/react-native-true-sheet/mock"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

setUpTests()
jest.useFakeTimers()
