// Adds to app.json the file that ties an Android build to its operator's Firebase project.
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
});
