import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSession } from '../../dev/testing/factories';
import { createSubmissionWrite } from '../../dev/testing/QueueDevice';
import { startStore } from '../../dev/testing/startStore';
import { startTestApi } from '../../dev/testing/startTestApi';
import { getOfflineAccount } from '../offline/getOfflineAccount';
import { realtimeConnected } from './actions';
import { selectHasRemotePush } from './notificationsSlice';

it('asks for the permission at the first submission, and not before', async () => {
  const services = createFakeServices();
  const registerDevice = jest.spyOn(services.push, 'registerDevice');
  const { store } = await startStore({ services, session: createSession() });
  const { queue } = store.dispatch(getOfflineAccount());
  store.dispatch(realtimeConnected());
  await queue.enqueueWrite({ type: 'rating', placeId: 'mill', stars: 4 });
  await queue.enqueueWrite({ type: 'rating', placeId: 'tower', stars: 4 });
  expect(registerDevice).not.toHaveBeenCalled();

  await queue.enqueueWrite(createSubmissionWrite('Old Mill', 0));

  await waitFor(() => expect(registerDevice).toHaveBeenCalledTimes(1));
});

it('sends the device token on connection once the permission is granted', async () => {
  const api = await startTestApi();
  api.overrides.put('/me/push-device', (_request, response) => void response.json({ hasRemotePush: true }));
  const { services, store } = await startStore({ api, session: createSession() });
  Object.assign(services.push, { permission: 'granted', apnsToken: 'abcd' });

  store.dispatch(realtimeConnected());

  await waitFor(() => expect(selectHasRemotePush(store.getState())).toBe(true));
  expect(api.requests.find(request => request.method === 'PUT')?.body).toEqual({ apnsToken: 'abcd' });
});
