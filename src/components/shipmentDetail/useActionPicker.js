import Lock from 'lucide-react-native/icons/lock';

import Icon from '../Icon';
import useAction from '../feedback/useAction';
import { pickOption } from '../sheets/OptionSheet';
import useBlockerMessage from './useBlockerMessage';

/**
 * Returns a function that lists `actions` in a sheet and runs the chosen one. An action is
 * `{label, icon, tone?, blocker?, run}`; one with a `blocker` is disabled and says why.
 */
export default function useActionPicker(shipment) {
  const getBlockerMessage = useBlockerMessage(shipment);
  const { run } = useAction();

  function toOption({ label, icon, tone, blocker }, index) {
    const option = { value: index, label, icon, tone };
    if (!blocker) {
      return option;
    }
    const description = getBlockerMessage(blocker);
    // The status change itself offers to collect the payment.
    if (blocker === 'payment_due') {
      return { ...option, description };
    }
    return {
      ...option,
      description,
      tone: 'muted',
      trailing: <Icon icon={Lock} size={16} color="textSecondary" />,
      // Unlike `isDisabled`, this keeps the reason at full contrast.
      disabled: true,
    };
  }

  return ({ title, subtitle, actions }) =>
    run(async () => {
      const options = actions.map(toOption);
      const index = await pickOption({ title, subtitle, options });
      await actions[index]?.run();
    });
}
