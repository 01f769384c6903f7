require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
require("react-native-reanimated").setUpTests();

require("@testing-library/react-native").configure({ asyncUtilTimeout: 20_000 });
require("./queryTimers").installQueryTimers();

// Real HTTP and SQLite update the app between a test's steps, where no act() scope can be open.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
