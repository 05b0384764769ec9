import { createPhoto } from '../../../dev/testing/factories';
import { getInitialPicks, pickPhoto, sortPicks } from './comparison';

const [photo2009, photo2017, photo2026, otherPhoto2026] = [2009, 2017, 2026, 2026].map((takenYear, index) =>
  createPhoto({ id: `photo-${index}`, takenYear }),
);
const photos = [photo2017, photo2026, otherPhoto2026, photo2009];

describe('getInitialPicks', () => {
  it('pairs the oldest and the newest year', () => {
    expect(getInitialPicks(photos)).toEqual([photo2009, photo2026]);
  });

  it('keeps the photo that was open in the viewer', () => {
    expect(getInitialPicks(photos, otherPhoto2026.id)).toEqual([photo2009, otherPhoto2026]);
  });

  it.each([[[]], [[photo2026, otherPhoto2026]]])('returns null without two years', singleYearPhotos => {
    expect(getInitialPicks(singleYearPhotos)).toBeNull();
  });
});

describe('pickPhoto', () => {
  it('compares the two years that were picked last', () => {
    const picks = pickPhoto(pickPhoto([photo2009, photo2026], photo2017), photo2009);

    expect(sortPicks(picks)).toEqual([photo2009, photo2017]);
  });

  it('never pairs two photos of one year', () => {
    expect(pickPhoto([photo2009, photo2026], otherPhoto2026)).toEqual([photo2009, otherPhoto2026]);
  });
});
