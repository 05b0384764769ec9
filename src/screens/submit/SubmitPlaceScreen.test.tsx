import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createViewport } from '../../../dev/fakes/fakeMap';
import { createPickedPhoto } from '../../../dev/fakes/FakePhotoPicker';
import { createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp } from '../../../dev/testing/renderApp';
import type { TestApp } from '../../../dev/testing/startStore';
import { getMarkerScope, saveMarkerTiles } from '../../components/map/markers/markerCache';
import { getOfflineAccount } from '../../offline/getOfflineAccount';
import { selectQueueEntries } from '../../offline/queue/queueSlice';
import type { QueuedWrite } from '../../offline/queue/writes/queuedWrite';
import { signedIn, signedOut } from '../../store/actions';
import { getTileAt } from '../../utils/geo/tiles';

const session = createSession();
let app: TestApp;

async function confirmCoordinates(text = '52.52, 13.405'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Coordinates'), text);
  await pressButton('Confirm location');
}

async function pickPhotos(photoCount: number, takenYear: number | null = 2019): Promise<void> {
  const photos = Array(photoCount).fill(createPickedPhoto(undefined, takenYear));
  app.services.photoPicker.result = { status: 'picked', photos };
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Add photos', busy: false });
}

async function fillDetails(description = 'A brick mill that closed after the flood.'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Old Mill');
  fireEvent.press(screen.getByRole('radio', { name: /Industrial/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Ruined/ }));
  fireEvent.changeText(screen.getByLabelText('Description'), description);
  await pickPhotos(1);
}

async function submitForm(): Promise<void> {
  await pressButton('Submit for review');
  await screen.findByText('Waiting for connection');
}

function getQueuedWrites(): QueuedWrite[] {
  return selectQueueEntries(app.store.getState()).map(entry => entry.write);
}

beforeEach(async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  app = await renderApp({ session, services });
  navigateTo('SubmitPlace');
  await screen.findByLabelText('Coordinates');
});

describe('location', () => {
  it('wraps the longitude of a pin that was dragged past the antimeridian', async () => {
    fireEvent(
      screen.getByTestId('map-view'),
      'viewportChange',
      createViewport({ lat: -40, lng: -186.6, zoom: 14 }),
    );
    await pressButton('Confirm location');
    await fillDetails();

    await submitForm();

    expect(getQueuedWrites()).toMatchObject([{ place: { lat: -40, lng: 173.4 } }]);
  });

  it('explains coordinates that are out of range', async () => {
    await confirmCoordinates('91, 10');

    expect(await screen.findByText('Latitude goes up to 90 and longitude up to 180.')).toBeVisible();
  });

  it('refuses a pin on a map that shows a continent', async () => {
    await pressButton('Confirm location');

    expect(await screen.findByText('Zoom in to put the pin on the building.')).toBeVisible();
  });

  it('names a duplicate from the cached markers', async () => {
    const position = { lat: 52.5205, lng: 13.405 };
    const [{ x, y, z }, cell] = [getTileAt(position, 9), getTileAt(position, 11)];
    const pin = {
      ...position,
      id: 'gas',
      name: 'Gasworks',
      categoryId: 'industrial',
      locked: false,
    } as const;
    await saveMarkerTiles(
      app.store.dispatch(getOfflineAccount()).cache,
      getMarkerScope({ filters: {} }, false),
      { z, minX: x, maxX: x, minY: y, maxY: y },
      {
        zoom: z,
        placeCount: 1,
        lockedCount: 0,
        clusters: [],
        places: [{ ...pin, cellX: cell.x, cellY: cell.y }],
      },
    );

    await confirmCoordinates();

    expect(await screen.findByRole('button', { name: 'View Gasworks' })).toBeVisible();
  });
});

describe('details', () => {
  beforeEach(() => confirmCoordinates());

  it.each([[[16]], [[10, 8]]])('keeps 15 photos of the picks %j and names the limit', async photoCounts => {
    for (const photoCount of photoCounts) {
      await pickPhotos(photoCount);
    }

    expect(await screen.findByText('Up to 15 photos')).toBeVisible();
    expect(screen.getByText('15 / 15')).toBeVisible();
  });

  it('shows the error of each invalid field', async () => {
    fireEvent.changeText(await screen.findByLabelText('Year abandoned'), '9999');

    await pressButton('Submit for review');

    expect(await screen.findByText('Use at least 3 characters.')).toBeVisible();
    expect(screen.getAllByText('Choose one.')).toHaveLength(2);
    expect(screen.getByText(/^Enter a year from/)).toBeVisible();
    expect(screen.getByText('Add at least one photo.')).toBeVisible();
  });

  it('asks for the year of a photo that has no date', async () => {
    await fillDetails();
    await pickPhotos(1, null);

    await pressButton('Submit for review');

    expect(await screen.findByText('Choose a year for each photo.')).toBeVisible();
    expect(getQueuedWrites()).toEqual([]);
  });

  it('applies the next chosen year only to the photos that have no date', async () => {
    const year = new Date().getFullYear() - 1;
    await fillDetails();
    await pickPhotos(2, null);

    fireEvent.press(screen.getByRole('radio', { name: String(year) }));
    await submitForm();

    expect(getQueuedWrites()).toMatchObject([
      { photos: [{ takenYear: 2019 }, { takenYear: year }, { takenYear: year }] },
    ]);
  });

  it('restores the draft after a restart', async () => {
    await fillDetails();
    screen.unmount();

    await renderApp({ session, services: app.services });
    navigateTo('SubmitPlace');

    expect(await screen.findByDisplayValue('Old Mill')).toBeVisible();
    expect(screen.getByText('1 / 15')).toBeVisible();
  });

  it('closes the form when the session expires and keeps its draft for that account', async () => {
    await fillDetails();
    await act(async () => app.store.dispatch(signedOut({ userId: session.user.id, reason: 'expired' })));
    expect(screen.queryByDisplayValue('Old Mill', { includeHiddenElements: true })).toBeNull();

    await act(async () => app.store.dispatch(signedIn(session.token, session.user)));
    navigateTo('SubmitPlace');

    expect(await screen.findByDisplayValue('Old Mill')).toBeVisible();
  });

  it('starts with an empty form after a submission', async () => {
    await fillDetails();
    await submitForm();

    navigateTo('SubmitPlace');

    expect(await screen.findByText('Where is it?')).toBeVisible();
  });

  it('asks the author to reconsider entry instructions before queueing', async () => {
    await fillDetails('There is a hole in the fence behind the shed.');

    await pressButton('Submit for review');

    expect(await screen.findByText(/“hole in the fence”/)).toBeVisible();
    expect(getQueuedWrites()).toEqual([]);
  });

  it('keeps the form when storage refuses the submission', async () => {
    await fillDetails();
    await act(() => app.store.dispatch(getOfflineAccount()).drafts.close());
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Submit for review');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeVisible();
    expect(screen.getByDisplayValue('Old Mill')).toBeVisible();
  });

  it('replaces a queued submission when it is edited', async () => {
    await fillDetails();
    await submitForm();

    await pressButton('Edit Old Mill');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'New Mill');
    await pressButton('Save changes');

    await waitFor(() => expect(getQueuedWrites()).toMatchObject([{ place: { name: 'New Mill' } }]));
  });
});
