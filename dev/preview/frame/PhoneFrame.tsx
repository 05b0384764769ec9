import { useEffect, useRef, useState } from 'react';
import { SIMULATED_POSITION } from '../../fakes/FakeLocation';
import { getSettings, updateSettings, watchSettings, type DeviceSettings } from '../settings';
import { AccountControls } from './AccountControls';
import './frame.css';
import { OptionGroup } from './OptionGroup';

const POSITIONS = {
  Potsdam: SIMULATED_POSITION,
  Detroit: { lat: 42.33, lng: -83.05 },
  Nagasaki: { lat: 32.75, lng: 129.88 },
  none: null,
};
const POSITION_NAMES = Object.keys(POSITIONS) as (keyof typeof POSITIONS)[];

export function PhoneFrame(): React.JSX.Element {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(getSettings);
  const [colorScheme, setColorScheme] = useState<'light dark' | 'light' | 'dark'>('light dark');
  useEffect(() => watchSettings(setSettings), []);

  function restartApp(): void {
    iframeRef.current?.contentWindow?.location.replace('/');
  }

  // The app reads the permission when it returns to the foreground, as after a visit to the system settings.
  function updateLocation(update: Partial<DeviceSettings>): void {
    updateSettings(update);
    iframeRef.current?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  }

  async function reinstallApp(): Promise<void> {
    await iframeRef.current?.contentWindow?.device.eraseData();
    restartApp();
  }

  return (
    <main className="frame">
      {/* The embedded page's prefers-color-scheme follows this element's color-scheme. */}
      <iframe ref={iframeRef} title="Vestige" src={location.href} style={{ colorScheme }} />
      <aside>
        <h1>Vestige</h1>
        <p>The phone app on a simulated device. Sign-in codes arrive as a banner.</p>
        <AccountControls onChange={restartApp} />
        <OptionGroup
          label="Theme"
          options={{ 'light dark': 'System', light: 'Light', dark: 'Dark' }}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <OptionGroup
          label="Network"
          options={{ online: 'Online', offline: 'Offline' }}
          value={settings.isOnline ? 'online' : 'offline'}
          onChange={value => updateSettings({ isOnline: value === 'online' })}
        />
        <OptionGroup
          label="Location permission"
          options={{ undetermined: 'Not asked', granted: 'Granted', denied: 'Denied', blocked: 'Blocked' }}
          value={settings.locationPermission}
          onChange={locationPermission => updateLocation({ locationPermission })}
        />
        <OptionGroup
          label="Position"
          options={{ Potsdam: 'Potsdam', Detroit: 'Detroit', Nagasaki: 'Nagasaki', none: 'No fix' }}
          value={POSITION_NAMES.find(name => POSITIONS[name]?.lat === settings.position?.lat)}
          onChange={name => updateLocation({ position: POSITIONS[name] })}
        />
        <OptionGroup
          label="Next purchase"
          options={{
            purchased: 'Paid',
            pending: 'Pending',
            cancelled: 'Cancelled',
            refused: 'Refused',
            unresponsive: 'No answer',
            unavailable: 'Store down',
          }}
          value={settings.billingOutcome}
          onChange={billingOutcome => updateSettings({ billingOutcome })}
        />
        <fieldset>
          <legend>Device</legend>
          <button onClick={restartApp}>Restart app</button>
          <button onClick={reinstallApp}>Reinstall app</button>
          <button onClick={() => iframeRef.current?.contentWindow?.device.approvePendingPurchases()}>
            Approve pending purchase
          </button>
        </fieldset>
      </aside>
    </main>
  );
}
