import { useEffect } from 'react';
import { View } from 'react-native';

const codeListeners = new Set();

/** Holds a code in front of the camera for one frame. Returns whether a camera was open. */
export function scanCode(text) {
  codeListeners.forEach(listener => listener(text));
  return codeListeners.size > 0;
}

export default function ScannerView({ isTorchOn, onCode, style }) {
  useEffect(() => {
    codeListeners.add(onCode);
    return () => codeListeners.delete(onCode);
  }, [onCode]);

  return (
    <View style={style}>
      <div className={isTorchOn ? 'viewfinder torch' : 'viewfinder'} />
    </View>
  );
}
