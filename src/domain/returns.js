import { getSideBlocker } from './permissions';
import { RETURN_TRANSITIONS } from './rules';

export function hasOpenReturn({ returnRecord }) {
  return Boolean(returnRecord) && returnRecord.state !== 'closed';
}

/** Returns the next state of the shipment's return, or null when it has none. */
export function getReturnStep(shipment, user) {
  const [step] = Object.entries(
    RETURN_TRANSITIONS[shipment.returnRecord?.state] ?? {},
  );
  if (!step) {
    return null;
  }
  const [to, side] = step;
  return { to, blocker: getSideBlocker(shipment, side, user) };
}

/** Groups returned `shipments` by the branch that sets their next state. */
export function groupReturns(shipments, user) {
  const groups = { ownBranch: [], otherBranch: [], closed: [] };
  shipments.forEach(shipment => {
    const step = getReturnStep(shipment, user);
    if (step) {
      groups[step.blocker ? 'otherBranch' : 'ownBranch'].push(shipment);
    } else {
      groups.closed.push(shipment);
    }
  });
  return groups;
}
