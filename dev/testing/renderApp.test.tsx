import { screen } from '@testing-library/react-native';
import { selectUser } from '../../src/store/sessionSlice';
import { createSession } from './factories';
import { renderApp } from './renderApp';
import { startTestApi } from './startTestApi';

it('restores the session when the same services are rendered again', async () => {
  const session = createSession();
  const { services } = await renderApp({ api: await startTestApi(), session });
  screen.unmount();

  const { store } = await renderApp({ services });

  expect(selectUser(store.getState())).toEqual(session.user);
});
