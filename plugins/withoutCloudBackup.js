const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The database and the photos are both under Documents. A mark on a folder covers all that is ever put in it.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/**
 * Asks iOS, at each launch, to leave the app's data out of device backups. Prebuild fails if the anchor is not found.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-cloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
