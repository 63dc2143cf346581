import {
  emitDeviceEvent,
  getSwitch,
  setSwitch,
  type SwitchName,
} from '../simulated-device';

const SWITCHES: { switchName: SwitchName; label: string }[] = [
  { switchName: 'isOffline', label: 'Offline' },
  { switchName: 'hasCameraPermission', label: 'Camera permission' },
  { switchName: 'hasLocationPermission', label: 'Location permission' },
  { switchName: 'hasPrinter', label: 'Handheld with printer' },
  { switchName: 'isOutOfPaper', label: 'Out of paper' },
  { switchName: 'isCoverOpen', label: 'Cover open' },
];

/** A running app never sees its hardware change, and a phone ends an app that loses the camera permission. */
function changeSwitch(switchName: SwitchName, isOn: boolean) {
  setSwitch(switchName, isOn);
  if (
    switchName === 'hasPrinter' ||
    (switchName === 'hasCameraPermission' && !isOn)
  ) {
    emitDeviceEvent('restart', null);
  }
}

export function DeviceControls() {
  return (
    <section>
      <h2>Device</h2>
      <div className="switches">
        {SWITCHES.map(({ switchName, label }) => (
          <label key={switchName}>
            <input
              type="checkbox"
              defaultChecked={getSwitch(switchName)}
              onChange={event => changeSwitch(switchName, event.target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
      <div className="row">
        <button onClick={() => emitDeviceEvent('backPress', null)}>
          Android back
        </button>
        <button
          onClick={() => emitDeviceEvent('pushMessage', { type: 'sync' })}
        >
          Send push message
        </button>
        <button onClick={() => emitDeviceEvent('restart', null)}>
          Restart app
        </button>
      </div>
      {/* With noopener, the new tab starts with an empty sessionStorage. */}
      <a href={window.location.href} target="_blank" rel="noopener">
        Open another phone
      </a>
    </section>
  );
}
