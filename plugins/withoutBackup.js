const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** iOS would copy task photos into the person's iCloud backup, where no wipe reaches them. */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions.');
    if (!contents.includes(EXCLUDE)) delegate.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE}`);
    return delegate;
  });
