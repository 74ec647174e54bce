import { setPermission, useDevice } from '../device';
import { pressBack } from '../fakes/backHandler';

const SWITCH_LABELS = {
  isAirplaneMode: 'Airplane mode',
  isBluetoothOn: 'Bluetooth',
  isPrinterOn: 'Printer power',
};

export default function HardwareSection() {
  const device = useDevice();
  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={device[name]}
              onChange={() => useDevice.setState({ [name]: !device[name] })}
            />
            {label}
          </label>
        ))}
      </div>
      <div className="row">
        {Object.entries(device.permissions).map(([name, status]) => (
          <select
            key={name}
            aria-label={`${name} permission`}
            value={status}
            onChange={event => setPermission(name, event.target.value)}
          >
            {['granted', 'denied', 'blocked'].map(option => (
              <option key={option} value={option}>
                {name}: {option}
              </option>
            ))}
          </select>
        ))}
        <button onClick={pressBack}>Dismiss sheet (Esc)</button>
      </div>
    </section>
  );
}
