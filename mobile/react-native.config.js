const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebase = ['GoogleService-Info.plist', 'google-services.json'].every((name) =>
    existsSync(join(__dirname, name))
);
const unlinked = { platforms: { ios: null, android: null } };

// Firebase would be linked into every build otherwise, with or without its plugins.
module.exports = {
    dependencies: hasFirebase
        ? {}
        : {
              '@react-native-firebase/app': unlinked,
              '@react-native-firebase/crashlytics': unlinked,
          },
};
