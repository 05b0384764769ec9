import { fireEvent, screen } from '@testing-library/react-native';
import type { InMemoryApi } from '../../../dev/api/startInMemoryApi';
import { createPickedPhoto } from '../../../dev/fakes/FakePhotoPicker';
import { createExifGpsSegment, createJpeg, createXmpGpsSegment } from '../../../dev/testing/createJpeg';
import { createSession } from '../../../dev/testing/factories';
import { pressButton } from '../../../dev/testing/pressButton';
import { navigateTo, renderApp, type TestApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/startTestApi';

async function openForm(): Promise<TestApp & { api: InMemoryApi }> {
  const api = await startTestApi();
  const session = createSession({ displayName: 'Mara', avatarUrl: 'https://vestige.test/avatar.jpg' });
  const app = await renderApp({ api, session });
  navigateTo('EditProfile');
  return { ...app, api };
}

async function enterName(name: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Display name'), name);
}

async function pressSave(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
}

/** Returns the body of the request that saved the profile. */
async function saveProfile(api: InMemoryApi): Promise<unknown> {
  await pressSave();
  await screen.findByText('Your profile is saved.');
  return api.requests.find(request => request.method === 'PATCH')?.body;
}

describe('EditProfileScreen', () => {
  it('explains a name that is too short and disables Save', async () => {
    await openForm();

    await enterName('Ma');

    expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed name when saving fails', async () => {
    const { api } = await openForm();
    await enterName('Mara Lind');
    api.isReachable = false;

    await pressSave();

    expect(await screen.findByText('Your changes aren’t saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mara Lind');
  });

  it('removes the picture', async () => {
    const { api } = await openForm();

    await pressButton('Remove picture');

    expect(await saveProfile(api)).toEqual({ displayName: 'Mara', avatarMediaId: null });
  });

  it.each([
    ['EXIF', createExifGpsSegment()],
    ['XMP', createXmpGpsSegment()],
  ])('never uploads a picture that still has a position in %s', async (_format, segment) => {
    const { api, services } = await openForm();
    services.photoPicker.result = { status: 'picked', photos: [createPickedPhoto(createJpeg(segment))] };
    await pressButton('Change picture');
    await pressButton(/Choose from library/);
    await screen.findByText('1 photo still holds location data');

    await enterName('Mara Lind');

    expect(await saveProfile(api)).toEqual({ displayName: 'Mara Lind' });
    expect(api.media.size).toBe(0);
  });
});
