const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Some folds change the screen's density, which would restart the activity in mid-beat.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(activity['android:configChanges'].split('|')).add('density');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });
