import { useWatch } from 'react-hook-form';

import { useRecentReceivers } from '../../store/shipments';

/** Returns the recent receivers of the sender whose phone is in `form`. */
export default function useSenderHistory(form) {
  return useRecentReceivers(
    useWatch({ control: form.control, name: 'senderPhone' }),
  );
}
