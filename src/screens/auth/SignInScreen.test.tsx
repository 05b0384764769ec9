import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createSession } from '../../../dev/testing/factories';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/startTestApi';
import { navigationRef } from '../../navigation/navigationRef';
import { selectIsSignedIn } from '../../store/sessionSlice';

let api: InMemoryApi;

beforeEach(async () => {
  api = await startTestApi();
  api.overrides.post('/auth/code', (_request, response) => response.status(204).end());
});

function stubVerification(status: number, body: object): void {
  api.overrides.post('/auth/verify', (_request, response) => response.status(status).json(body));
}

async function submitEmail(email = 'ida@vestige.test'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(): Promise<void> {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '482 715');
}

async function openSignIn(): ReturnType<typeof renderApp> {
  const app = await renderApp({ api });
  navigateTo('SignIn', { reason: 'general' });
  return app;
}

function countCodeRequests(): number {
  return api.requests.filter(request => request.path === '/auth/code').length;
}

describe('the action that prompted sign-in', () => {
  beforeEach(async () => {
    await renderApp({ api });
    fireEvent.press(await screen.findByRole('button', { name: 'Submit a place' }));
  });

  it('resumes after sign-in', async () => {
    const session = createSession();
    api.sessions.set(session.token, session.user);
    stubVerification(200, session);

    await enterCode();

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('SubmitPlace'));
  });

  it('is dropped when the sheet is closed', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Map'));
  });
});

it('refuses a malformed address without a request', async () => {
  await openSignIn();

  await submitEmail('ida@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(countCodeRequests()).toBe(0);
});

it('keeps the address after Change', async () => {
  await openSignIn();
  await submitEmail();

  fireEvent.press(await screen.findByRole('button', { name: 'Change email address' }));

  expect(await screen.findByDisplayValue('ida@vestige.test')).toBeOnTheScreen();
});

it.each([
  [400, 'validation', /wrong or has expired/],
  [429, 'rate_limited', /Too many attempts/],
])('explains a code refused with status %d', async (status, code, expectedText) => {
  stubVerification(status, { error: { code, message: 'refused' } });
  await openSignIn();

  await enterCode();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('starts a new code with a digit that is typed after a refused code', async () => {
  stubVerification(400, { error: { code: 'validation', message: 'refused' } });
  await openSignIn();
  await enterCode();
  await screen.findByText(/wrong or has expired/);

  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '4827159');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('9');
});

it('sends a new code once the countdown has elapsed', async () => {
  await openSignIn();
  await submitEmail();
  await screen.findByText(/Send a new code in/);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31_000);

  fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByText(/A new code is on its way/);
  expect(countCodeRequests()).toBe(2);
});

describe('a new member', () => {
  beforeEach(() => stubVerification(200, createSession({ termsAccepted: false })));

  it('must accept the terms', async () => {
    await openSignIn();
    await enterCode();
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Ida Brandt');

    fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

    expect(await screen.findByText('Accept the terms to create your account.')).toBeOnTheScreen();
  });

  it('stays a visitor after Cancel', async () => {
    const { store } = await openSignIn();
    await enterCode();
    await screen.findByLabelText('Display name');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});
