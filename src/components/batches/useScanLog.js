import { useState } from 'react';
import { normalizeCode } from '../../domain/input';
import { useServices } from '../../services/ServicesProvider';

/**
 * The running list of a continuous scan, newest first and one entry a label. An entry is
 * `{id, code, shipment, refusal, isDuplicate}`, where `refusal` is an error code or null.
 */
export default function useScanLog() {
  const { vibrate } = useServices();
  const [entries, setEntries] = useState([]);

  /** `shipment` is null when no cached shipment matches the scanned `text`. */
  function logScan({ text, shipment, refusal = null, isDuplicate = false }) {
    const code = shipment?.code ?? normalizeCode(text);
    const entry = {
      id: shipment?.id ?? code ?? text,
      code,
      shipment,
      refusal,
      isDuplicate,
    };
    setEntries(current => [
      entry,
      ...current.filter(({ id }) => id !== entry.id),
    ]);
    if (!isDuplicate) {
      vibrate(refusal ? 'error' : 'success');
    }
  }

  function removeEntry(entryId) {
    setEntries(current => current.filter(({ id }) => id !== entryId));
  }

  return { entries, logScan, removeEntry };
}
