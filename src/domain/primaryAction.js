import { getAmountsDue, getCollectBlocker } from './money';
import { getSideBlocker } from './permissions';
import { getReturnStep } from './returns';
import { STATUSES } from './rules';
import { getPickupBlocker, getTransitionBlocker } from './transitions';

/** The statuses of a shipment that reaches its receiver, in order. */
export const DELIVERY_STATUSES = STATUSES.slice(
  0,
  STATUSES.indexOf('delivered') + 1,
);

function getPayingSideAtBranch(shipment, user) {
  const { sender, receiver } = getAmountsDue(shipment);
  if (sender > 0 && !getSideBlocker(shipment, 'origin', user)) {
    return 'sender';
  }
  const isAtDelivery =
    shipment.status === 'out_for_delivery' &&
    !getSideBlocker(shipment, 'destination', user);
  return receiver > 0 && isAtDelivery ? 'receiver' : null;
}

/**
 * Returns the most likely next action of `user`'s branch, or null when it has none.
 *
 * @returns {{type: 'correct'|'pickup'|'printReceipt'}|{type: 'collect', side: string}|{type: 'changeStatus'|'advanceReturn', to: string}|null}
 */
export function getPrimaryAction(shipment, user) {
  if (shipment.isCorrectable) {
    return { type: 'correct' };
  }
  const returnStep = getReturnStep(shipment, user);
  if (returnStep?.blocker === null) {
    return { type: 'advanceReturn', to: returnStep.to };
  }
  if (getCollectBlocker(shipment)) {
    return null;
  }
  if (!getPickupBlocker(shipment, user)) {
    return { type: 'pickup' };
  }
  const side = getPayingSideAtBranch(shipment, user);
  if (side) {
    return { type: 'collect', side };
  }
  if (shipment.status === 'delivered') {
    return { type: 'printReceipt' };
  }
  const to = DELIVERY_STATUSES[DELIVERY_STATUSES.indexOf(shipment.status) + 1];
  return getTransitionBlocker(shipment, to, user)
    ? null
    : { type: 'changeStatus', to };
}
