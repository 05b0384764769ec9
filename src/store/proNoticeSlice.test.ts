import { waitFor } from '@testing-library/react-native';
import { createSession } from '../../dev/testing/factories';
import { startStore } from '../../dev/testing/startStore';
import { STORAGE_KEY_PREFIX } from './createStore';
import { proNoticeDismissed, selectDismissedProNoticeId } from './proNoticeSlice';

const NOTICE_ID = 'ended:2027-03-01';

it('keeps a notice dismissed after a restart', async () => {
  const { services, store } = await startStore({ session: createSession() });
  store.dispatch(proNoticeDismissed(NOTICE_ID));
  await waitFor(async () =>
    expect(await services.storage.getItem(`${STORAGE_KEY_PREFIX}proNotice`)).toContain(NOTICE_ID),
  );

  const { store: restartedStore } = await startStore({ services });

  expect(selectDismissedProNoticeId(restartedStore.getState())).toBe(NOTICE_ID);
});
