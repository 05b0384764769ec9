import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlaceSummary } from '../../../dev/testing/mapFixtures';
import { getMapCamera, startMapApi, type MapApi } from '../../../dev/testing/mapScreen';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';

const place = createPlaceSummary({ name: 'Halvorn Power Plant' });

async function openSearch(places = [place]): Promise<MapApi> {
  const api = await startMapApi();
  api.overrides.get('/places/search', (request, response) => {
    const items = places.filter(({ name }) => name.includes(String(request.query.q)));
    response.json({ items, nextCursor: null });
  });
  api.overrides.get(`/places/${place.id}`, (_request, response) => void response.json(place));
  await renderApp({ api });
  navigateTo('Search');
  return api;
}

function typeText(text: string): void {
  fireEvent.changeText(screen.getByPlaceholderText('Search places'), text);
}

describe('SearchScreen', () => {
  it('selects a chosen result on the map', async () => {
    await openSearch();
    typeText('Hal');

    await pressButton(/vorn Power Plant/);

    expect(await screen.findByRole('button', { name: 'Open Halvorn Power Plant' })).toBeOnTheScreen();
  });

  it('says that a full list holds only the best matches', async () => {
    await openSearch(Array.from({ length: 20 }, (_, index) => ({ ...place, id: `place-${index}` })));

    typeText('Hal');

    expect(await screen.findByText('The 20 best matches')).toBeOnTheScreen();
  });

  it('offers a used search again', async () => {
    await openSearch();
    typeText('Hal');
    await pressButton(/vorn Power Plant/);

    navigateTo('Search');

    expect(await screen.findByRole('button', { name: 'Hal' })).toBeOnTheScreen();
  });

  it('moves the map to pasted coordinates', async () => {
    await openSearch();
    typeText('N 51 28.674 W 0 0.090');

    await pressButton(/51.47790, -0.00150/);

    await waitFor(() => expect(getMapCamera()).toMatchObject({ lat: 51.4779, lng: -0.0015 }));
  });

  it('explains coordinates that are out of range', async () => {
    await openSearch();

    typeText('91, 10');

    expect(screen.getByText(/Latitude goes from −90 to 90/)).toBeOnTheScreen();
  });

  it('names the text that found nothing', async () => {
    await openSearch();

    typeText('Atlantis');

    expect(await screen.findByText('Nothing found for “Atlantis”')).toBeOnTheScreen();
  });

  it('repeats a failed search on "Try again"', async () => {
    const api = await openSearch();
    api.isReachable = false;
    typeText('Hal');
    await screen.findByText('Search didn’t work');
    api.isReachable = true;

    await pressButton('Try again');

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
  });
});
