const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

// Firebase's Xcode build phases fail without GoogleService-Info.plist.
const FIREBASE_ON_ANDROID_ONLY = {
  '@react-native-firebase/app': { platforms: { ios: null } },
  '@react-native-firebase/crashlytics': { platforms: { ios: null } },
};

module.exports = {
  dependencies: hasIosFirebaseConfig ? {} : FIREBASE_ON_ANDROID_ONLY,
};
