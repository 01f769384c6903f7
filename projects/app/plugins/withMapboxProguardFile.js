const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * @rnmapbox/maps builds with proguard-android.txt, which the Android Gradle plugin rejects unless
 * this property allows it: https://github.com/rnmapbox/maps/issues/4281
 */
module.exports = function withMapboxProguardFile(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "android.r8.proguardAndroidTxt.disallowed",
      "false",
    );
    return gradleConfig;
  });
};
