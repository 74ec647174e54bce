import { i18n } from '../../src/i18n';
import { useRecordStore } from '../../src/store/recordStore';
import { useDevice } from '../device';
import { emitPushMessage, openNotification } from '../fakes/push';

const translate = i18n.getFixedT('en');

const KINDS_BY_STATUS = {
  in_transit: 'shipments_dispatched',
  out_for_delivery: 'driver_update',
  delivered: 'shipments_delivered',
  returned: 'shipments_returned',
};

/** The message names the newest cached shipment in `status`, or opens the list when there is none. */
function emitStatusMessage(status) {
  const shipment = useRecordStore
    .getState()
    .shipmentList.find(candidate => candidate.status === status);
  emitPushMessage({
    title: i18n.t(`status.${status}`),
    body: shipment?.code ?? i18n.t('menu.routes.Shipments'),
    data: {
      kind: KINDS_BY_STATUS[status],
      params: { status },
      target: { type: shipment ? 'shipment' : 'shipments', id: shipment?.id },
    },
    isOpened: false,
  });
}

export default function PushSection() {
  const notifications = useDevice(state => state.displayedNotifications);
  return (
    <section>
      <h2>Notifications</h2>
      <div className="row">
        {Object.keys(KINDS_BY_STATUS).map(status => (
          <button key={status} onClick={() => emitStatusMessage(status)}>
            Push: {translate(`status.${status}`)}
          </button>
        ))}
      </div>
      {notifications.length === 0 && <p>The tray is empty.</p>}
      {notifications.toReversed().map(notification => (
        <button
          key={notification.id}
          className="notification"
          dir="auto"
          onClick={() => openNotification(notification)}
        >
          {notification.title} <span>{notification.body}</span>
        </button>
      ))}
    </section>
  );
}
