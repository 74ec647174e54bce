const DISABLED_REPORTER = { setUserId() {}, recordError() {} };

function isFirebaseConfigured() {
  try {
    return require('@react-native-firebase/app').getApps().length > 0;
  } catch {
    // An iOS build without GoogleService-Info.plist has no Firebase native module.
    return false;
  }
}

/** Call at startup: getCrashlytics() installs the global error handlers. */
export function createCrashReporter() {
  if (!isFirebaseConfigured()) {
    return DISABLED_REPORTER;
  }
  const {
    getCrashlytics,
    recordError,
    setUserId,
  } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  return {
    // Crashlytics rejects null; an empty string clears the id.
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
    // Crashlytics ignores thrown values that are not Error instances.
    recordError: error =>
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(String(error)),
      ),
  };
}
