const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps the English screens left to right on a Hebrew or Arabic Android phone. iOS goes by the app's own language already.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
