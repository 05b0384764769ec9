import { useState } from 'react';
import type { Session } from '../../presetApp';
import { updateSettings } from '../settings';

const ACCOUNTS = [
  { label: 'Visitor', email: null },
  { label: 'Member', email: 'member@vestige.test' },
  { label: 'Pro member', email: 'pro@vestige.test' },
  { label: 'Reviewer', email: 'reviewer@vestige.test' },
];

async function createSession(email: string): Promise<Session> {
  const response = await fetch(`${import.meta.env.VITE_INBOX_URL}/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  if (!response.ok) {
    throw new Error(`POST /sessions returned status ${response.status}`);
  }
  return response.json();
}

export function AccountControls({ onChange }: { onChange(): void }): React.JSX.Element {
  const [errorMessage, setErrorMessage] = useState('');

  async function switchAccount(email: string | null): Promise<void> {
    try {
      const session = email ? await createSession(email) : null;
      updateSettings({ preset: { session, settings: { isOnboarded: true } } });
      setErrorMessage('');
      onChange();
    } catch (error) {
      setErrorMessage(`Could not sign in. Check that the server is running. ${String(error)}`);
    }
  }

  return (
    <fieldset>
      <legend>Open as</legend>
      {ACCOUNTS.map(({ label, email }) => (
        <button key={label} title={email ?? undefined} onClick={() => switchAccount(email)}>
          {label}
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}
