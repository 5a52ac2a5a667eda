import { useState, useSyncExternalStore, type ReactElement } from 'react';

import logins from '../../logins.json';
import { isAirplaneModeOn } from '../airplane-mode';
import type { Preview } from '../preview.interface';
import { DrivingControls } from './driving-controls';
import { DuesControls } from './dues-controls';
import { MessageControls } from './message-controls';

interface ControlProps {
  preview: Preview;
}

function LoginControls({ preview }: ControlProps): ReactElement {
  const [errorText, setErrorText] = useState('');
  return (
    <section>
      <h2>Test logins</h2>
      {[logins.driver, logins.secondDriver, logins.dispatcher].map(login => (
        <button
          key={login.staffId}
          onClick={() =>
            preview.signIn(login.staffId, logins.password).then(
              () => setErrorText(''),
              (error: Error) => setErrorText(error.message),
            )
          }
        >
          {login === logins.dispatcher ? 'Dispatcher' : 'Driver'}{' '}
          {login.staffId}
        </button>
      ))}
      <p>{errorText || `Password: ${logins.password}`}</p>
    </section>
  );
}

function PhoneControls({ preview }: ControlProps): ReactElement {
  const { permissions } = preview.adapters.state;
  const toggles: [string, boolean, (isOn: boolean) => void][] = [
    ['Airplane mode', isAirplaneModeOn(), preview.setAirplaneMode],
    [
      'Deny location',
      permissions.location === 'denied',
      isOn => preview.setPermission('location', isOn ? 'denied' : 'granted'),
    ],
    [
      'Deny notifications',
      permissions.notifications === 'denied',
      isOn =>
        preview.setPermission('notifications', isOn ? 'denied' : 'granted'),
    ],
    ['No map tiles', false, isOn => preview.setHasTiles(!isOn)],
  ];
  return (
    <section>
      <h2>Phone</h2>
      {toggles.map(([label, isInitiallyOn, setValue]) => (
        <label key={label}>
          <input
            type="checkbox"
            defaultChecked={isInitiallyOn}
            onChange={event => setValue(event.target.checked)}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={() => window.location.reload()}>Restart the app</button>
    </section>
  );
}

function NotificationTray({ preview }: ControlProps): ReactElement {
  const { notifications } = preview.adapters;
  const displayed = useSyncExternalStore(
    notifications.onDisplayChange,
    notifications.getDisplayed,
  );
  return (
    <section>
      <h2>Notification tray</h2>
      {displayed.length === 0 && <p>Empty</p>}
      {displayed.map(({ id, title, body }) => (
        <button key={id} onClick={() => notifications.pressNotification(id)}>
          {title}
          <br />
          {body}
        </button>
      ))}
    </section>
  );
}

export function ControlPanel({ preview }: ControlProps): ReactElement {
  return (
    <>
      <LoginControls preview={preview} />
      <PhoneControls preview={preview} />
      <DrivingControls preview={preview} />
      <DuesControls preview={preview} />
      <MessageControls preview={preview} />
      <NotificationTray preview={preview} />
    </>
  );
}
