import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../../dev/api/requestRules';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createProSession, createSession, createTour, createUser } from '../../../dev/testing/factories';
import { createPlaceSummary } from '../../../dev/testing/mapFixtures';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/startStore';
import { startTestApi } from '../../../dev/testing/startTestApi';
import type { Tour } from '../../api/generatedApi';
import { navigationRef } from '../../navigation/navigationRef';

const places = [
  createPlaceSummary({ name: 'Old Mill', lat: 50, lng: 10 }),
  createPlaceSummary({ name: 'Signal Box', lat: 51, lng: 11 }),
];

async function openTour({ session = createSession(), isOwner = true } = {}): Promise<
  TestApp & { api: InMemoryApi; tour: Tour }
> {
  const api = await startTestApi();
  const tour = createTour(isOwner ? session.user : createUser(), { places });
  api.overrides.get('/tours/:id', (_request, response) => response.json(tour));
  const app = await renderApp({ api, session });
  navigateTo('TourDetail', { tourId: tour.id });
  await screen.findByText('Old Mill');
  return { ...app, api, tour };
}

it('shares the link that holds the code', async () => {
  const { api, services } = await openTour();

  await pressButton('Share invite');

  expect(services.sharing.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${api.url}/t/AB12CD` }),
  );
});

it('shows the code that replaces the old one', async () => {
  const { api, tour } = await openTour();
  api.overrides.post('/tours/:id/code', (_request, response) =>
    response.json(Object.assign(tour, { inviteCode: 'ZX98YW' })),
  );

  await pressButton('New code');
  await pressButton('Replace code');

  expect(await screen.findByLabelText('Z X 9 8 Y W')).toBeOnTheScreen();
});

it('shows the title after a rename', async () => {
  const { api, tour } = await openTour();
  api.overrides.patch('/tours/:id', (request, response) => response.json(Object.assign(tour, request.body)));
  await pressButton('More options');
  await pressButton(/Rename tour/);

  fireEvent.changeText(await screen.findByLabelText('Title'), 'End of the Line');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'End of the Line' })).toBeOnTheScreen();
});

it('keeps a place whose removal fails', async () => {
  const { api } = await openTour();
  api.isReachable = false;

  await pressButton('Move or remove Old Mill');
  await pressButton(/Remove from tour/);

  await screen.findByText(/Vestige can’t be reached/);
  expect(screen.getByText('Old Mill')).toBeOnTheScreen();
});

it('has no editing controls for a member who is not the owner', async () => {
  await openTour({ isOwner: false });

  expect(screen.queryByRole('button', { name: /New code|Add a place|Move or remove/ })).toBeNull();
});

it.each([
  { label: /Delete tour/, isOwner: true, method: 'delete', path: '/tours/:id', message: 'Tour deleted' },
  {
    label: /Leave tour/,
    isOwner: false,
    method: 'post',
    path: '/tours/:id/leave',
    message: 'You left the tour',
  },
] as const)('closes the tour with "$message"', async ({ label, isOwner, method, path, message }) => {
  const { api } = await openTour({ isOwner });
  api.overrides[method](path, (_request, response) => response.sendStatus(204));
  await pressButton('More options');

  await pressButton(label);
  await screen.findByText(/“Iron and Steam”\?/);
  await pressButton(label);

  await screen.findByText(message);
  expect(navigationRef.getCurrentRoute()?.name).toBe('Map');
});

it('opens an offline region around the places for a Pro member', async () => {
  await openTour({ session: createProSession() });

  await pressButton('More options');
  await pressButton(/Download this tour/);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DrawRegion',
      params: { name: 'Iron and Steam', bbox: { west: expect.closeTo(9.95), north: expect.closeTo(51.05) } },
    }),
  );
});

it('explains the limit on wrong codes', async () => {
  const api = await startTestApi();
  api.overrides.post('/tours/join', () => {
    throw new RequestError('rate_limited', 'wrongTourCodes is exhausted');
  });
  await renderApp({ api, session: createSession() });
  navigateTo('JoinTour', { code: 'AB12CD' });

  await pressButton('Join tour');

  expect(await screen.findByText('Too many wrong codes')).toBeOnTheScreen();
});
