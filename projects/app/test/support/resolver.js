const resolveWithReanimated = require("react-native-reanimated/jest/resolver");

// With these main fields Jest loads the same files as Metro.
module.exports = (request, options) =>
  resolveWithReanimated(request, { ...options, mainFields: ["react-native", "main"] });
