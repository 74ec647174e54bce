import { ATTENTION_PREDICATES } from './attention';
import { createRangeMatcher } from './calendar';
import { isFinalStatus, STATUSES } from './rules';
import { searchShipments } from './search';

const DIRECTION_FIELDS = {
  incoming: 'destBranchId',
  outgoing: 'originBranchId',
};

/** @param record A shipment or a batch. Local delivery has both directions. */
export function hasDirection(record, direction, branchId) {
  return record[DIRECTION_FIELDS[direction]] === branchId;
}

/** A closed shipment is dated by its closing, an open one by its booking. */
function createShipmentRangeMatcher(range) {
  const isInRange = createRangeMatcher(range);
  return ({ status, statusAt, createdAt }) =>
    isInRange(isFinalStatus(status) ? statusAt : createdAt);
}

function createPredicates(filter, context) {
  const { statuses, range, direction, assigneeId, attention } = filter;
  return [
    statuses?.length > 0 && (shipment => statuses.includes(shipment.status)),
    range && createShipmentRangeMatcher(range),
    direction &&
      (shipment => hasDirection(shipment, direction, context.user.branchId)),
    assigneeId && (shipment => shipment.assigneeId === assigneeId),
    attention &&
      (shipment => ATTENTION_PREDICATES[attention](shipment, context)),
  ].filter(Boolean);
}

/** @param {{user: object, now: number}} context */
export function filterShipments(shipments, filter, context) {
  const matches = createPredicates(filter, context).reduce(
    (remaining, predicate) => remaining.filter(predicate),
    shipments,
  );
  return searchShipments(matches, filter.search);
}

/** Tells whether `filter` narrows the list. An empty search or status list does not. */
export function hasCriteria(filter) {
  return Object.values(filter).some(value => value && value.length !== 0);
}

/** Open statuses ignore `range`, so an old undelivered parcel stays visible. */
export function getTileFilter(status, range) {
  return isFinalStatus(status)
    ? { statuses: [status], range }
    : { statuses: [status] };
}

/** Counts each status with the filter of the list that its tile opens. */
export function countByStatus(shipments, range) {
  const groups = Object.fromEntries(STATUSES.map(status => [status, []]));
  shipments.forEach(shipment => groups[shipment.status].push(shipment));
  return Object.fromEntries(
    STATUSES.map(status => [
      status,
      filterShipments(groups[status], getTileFilter(status, range)).length,
    ]),
  );
}

export function countDelivered(shipments, range, branchId) {
  return filterShipments(
    shipments,
    { statuses: ['delivered'], range, direction: 'incoming' },
    { user: { branchId } },
  ).length;
}
