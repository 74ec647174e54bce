import { Platform, Vibration } from 'react-native';

// Android alternates pauses and pulses, in milliseconds. iOS has one pulse
// length, and its pattern lists the delay before each pulse.
const PATTERNS = {
  android: { success: [0, 60], error: [0, 150, 100, 150] },
  ios: { success: [0], error: [0, 600] },
};

export function vibrate(kind) {
  Vibration.vibrate(PATTERNS[Platform.OS][kind]);
}
