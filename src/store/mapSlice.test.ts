import { createProSession } from '../../dev/testing/factories';
import { startStore } from '../../dev/testing/startStore';
import { userRefreshed } from './actions';
import type { AppStore } from './createStore';
import { filtersChanged, layerChosen, NO_FILTERS, selectFilters, selectLayer } from './mapSlice';

describe('when Pro ends', () => {
  let store: AppStore;

  beforeEach(async () => {
    const session = createProSession();
    ({ store } = await startStore({ session }));
    store.dispatch(filtersChanged({ minRating: 4, minYear: 1960, excludesVisited: true }));
    store.dispatch(layerChosen('satellite'));
    store.dispatch(userRefreshed({ ...session.user, isPro: false, anonymousProToken: undefined }));
  });

  it('keeps only the free filters', () => {
    expect(selectFilters(store.getState())).toEqual({ ...NO_FILTERS, minRating: 4 });
  });

  it('returns to the standard layer', () => {
    expect(selectLayer(store.getState())).toBe('standard');
  });
});
