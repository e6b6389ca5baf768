import SelectControl from './SelectControl';

const PERMISSION_OPTIONS = { Granted: 'granted', 'Not asked': 'denied', Blocked: 'blocked' };
const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Always-on location',
  notifications: 'Notifications',
};
const POSITIONS = {
  'Wien, Erdberg': { lat: 48.19872, lng: 16.40011 },
  Graz: { lat: 47.0707, lng: 15.4395 },
  Salzburg: { lat: 47.8045, lng: 13.0435 },
  Bregenz: { lat: 47.5031, lng: 9.7471 },
  Mariazell: { lat: 47.7731, lng: 15.3164 },
  'Udine, Italy': { lat: 46.0711, lng: 13.2346 },
  'Zadar, Croatia': { lat: 44.1194, lng: 15.2314 },
  'No GPS fix': null,
};
const NETWORKS = {
  Online: 'online',
  'One bar (3 s delay)': 'slow',
  'Airplane mode': 'offline',
  Timeouts: 'timeout',
  'Responses get lost': 'lostResponse',
  'Captive portal': 'captivePortal',
  'Garbled responses': 'foreignJson',
};

export default function DeviceControl({ device, state, restartApp }) {
  // The app reads position and permissions again when it returns to the foreground.
  function changeInBackground(update) {
    device.setState({ ...update, isAppActive: false });
    setTimeout(() => device.setState({ isAppActive: true }));
  }

  function changeAndRestart(update) {
    device.setState(update);
    restartApp();
  }

  const bindControl = (name, applyChange) => ({
    value: state[name],
    onChange: value => applyChange({ [name]: value }),
  });

  return (
    <>
      <section>
        <h2>Phone</h2>
        <SelectControl
          label="Position"
          options={POSITIONS}
          {...bindControl('position', changeInBackground)}
        />
        <SelectControl
          label="GPS accuracy"
          options={{ '12 m': 12, '80 m': 80, '350 m': 350 }}
          {...bindControl('accuracyMeters', changeInBackground)}
        />
        <SelectControl label="Connectivity" options={NETWORKS} {...bindControl('network', device.setState)} />
        <SelectControl
          label="Theme"
          options={{ Light: 'light', Dark: 'dark' }}
          {...bindControl('colorScheme', device.setState)}
        />
        <SelectControl
          label="Text size"
          options={{ '100 %': 1, '150 %': 1.5, '200 %': 2 }}
          {...bindControl('fontScale', changeAndRestart)}
        />
        <SelectControl
          label="Language"
          options={{ Deutsch: 'de', English: 'en' }}
          {...bindControl('languageCode', changeAndRestart)}
        />
        <SelectControl
          label="Map"
          options={{ Available: true, 'No Maps key': false }}
          {...bindControl('hasMap', changeAndRestart)}
        />
        <div className="buttons">
          <button onClick={restartApp}>Restart the app</button>
          <button
            onClick={() => {
              localStorage.clear();
              restartApp();
            }}
          >
            Reinstall
          </button>
        </div>
      </section>
      <section>
        <h2>Permissions</h2>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <SelectControl
            key={name}
            label={label}
            options={PERMISSION_OPTIONS}
            value={state.permissions[name]}
            onChange={status => changeInBackground({ permissions: { [name]: status } })}
          />
        ))}
        <SelectControl
          label="Answer to a prompt"
          options={{ Allow: 'granted', Refuse: 'blocked' }}
          {...bindControl('permissionAnswer', device.setState)}
        />
      </section>
    </>
  );
}
