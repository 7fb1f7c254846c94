const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares the `fetch` background mode, which the app does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
