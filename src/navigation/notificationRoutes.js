import { canOpenRoute } from './routeAccess';

const INCOMING_KINDS = ['shipments_dispatched', 'driver_update'];

function getTargetRoute({ kind, params, target }, user) {
  switch (target?.type) {
    case 'shipment':
      return { name: 'ShipmentDetail', params: { shipmentId: target.id } };
    case 'batch':
      return { name: 'BatchDetail', params: { batchId: target.id } };
    case 'payout':
      return { name: canOpenRoute(user, 'Payouts') ? 'Payouts' : 'Wallet' };
    case 'shipments': {
      const filter = {
        statuses: params?.status ? [params.status] : [],
        direction: INCOMING_KINDS.includes(kind) ? 'incoming' : 'outgoing',
      };
      return { name: 'Shipments', params: { filter } };
    }
    default:
      return null;
  }
}

/** Returns the `{name, params}` of the record of `notification`, or of the list when `user` cannot open one. */
export function getNotificationRoute(notification, user) {
  const route = getTargetRoute(notification, user);
  return route && canOpenRoute(user, route.name)
    ? route
    : { name: 'Notifications' };
}
