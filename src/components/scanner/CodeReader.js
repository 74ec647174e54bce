import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createScanDeduplicator } from '../../domain/scanning';
import { useServices } from '../../services/ServicesProvider';
import { useOverlayStore } from '../../store/overlayStore';

/** The camera preview. It reports a code once while it stays in view, and none under a sheet. */
export default function CodeReader({ isTorchOn, isPaused, onCode }) {
  const { ScannerView } = useServices();
  const [deduplicator] = useState(createScanDeduplicator);
  const isCovered = useOverlayStore(state =>
    state.sheets.some(sheet => sheet.isOpen),
  );

  function handleCode(text) {
    if (isPaused || isCovered) {
      deduplicator.extend(text);
    } else if (deduplicator.accept(text)) {
      onCode(text);
    }
  }

  return (
    <ScannerView
      isTorchOn={isTorchOn}
      onCode={handleCode}
      style={StyleSheet.absoluteFill}
    />
  );
}
