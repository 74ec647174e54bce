import { useState } from 'react';
import { getDueParts, sumAmounts } from '../../src/domain/money';
import { i18n } from '../../src/i18n';
import logins from '../logins.json';
import { createDriverClient } from './driverClient';

const translate = i18n.getFixedT('en');

const DRIVERS = logins
  .filter(login => login.role === 'driver')
  .map(login => ({
    username: login.username,
    client: createDriverClient(login),
  }));

/** Returns the driver's next steps for `shipment`, by button label. */
function getActions(client, shipment) {
  if (shipment.status === 'assigned') {
    return {
      'Out for Delivery': () =>
        client.changeStatus(shipment, 'out_for_delivery'),
    };
  }
  const dueParts = getDueParts(shipment, 'receiver');
  const collectDueParts = () =>
    Promise.all(dueParts.map(part => client.collectCash(shipment, part)));
  return {
    ...(dueParts.length > 0 && {
      [`Collect ${sumAmounts(dueParts)}`]: collectDueParts,
    }),
    Delivered: () => client.changeStatus(shipment, 'delivered'),
    Returned: () =>
      client.changeStatus(shipment, 'returned', 'The receiver refused it'),
    'Failed attempt': () =>
      client.recordFailedAttempt(shipment, 'Nobody was at home'),
  };
}

export default function DriverSection() {
  const [{ driver, assignments, message }, setView] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  /** Runs `action`, if given, then lists the assignments of `nextDriver`. */
  async function showAssignments(nextDriver, action) {
    setIsBusy(true);
    try {
      const result = await action?.();
      setView({
        driver: nextDriver,
        assignments: await nextDriver.client.listAssignments(),
        message: result && 'Saved on the server.',
      });
    } catch (error) {
      setView(view => ({ ...view, message: `Refused: ${error.message}` }));
    }
    setIsBusy(false);
  }

  return (
    <section>
      <h2>Delivery app</h2>
      <div className="row">
        {DRIVERS.map(option => (
          <button
            key={option.username}
            disabled={isBusy}
            onClick={() => showAssignments(option)}
          >
            Assignments of {option.username}
          </button>
        ))}
      </div>
      {message && <p role="status">{message}</p>}
      {assignments?.length === 0 && <p>{driver.username} has no shipments.</p>}
      <ul>
        {assignments?.map(shipment => (
          <li key={shipment.id}>
            <p>
              <b>{shipment.code}</b> · {translate(`status.${shipment.status}`)}{' '}
              · <bdi>{shipment.receiverName}</bdi>
            </p>
            <div className="row">
              {Object.entries(getActions(driver.client, shipment)).map(
                ([label, action]) => (
                  <button
                    key={label}
                    disabled={isBusy}
                    onClick={() => showAssignments(driver, action)}
                  >
                    {label}
                  </button>
                ),
              )}
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
