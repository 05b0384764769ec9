import type { Photo } from './generatedApi';

export interface PhotoYear {
  year: number;
  photos: Photo[];
}

/** The newest year comes first. Photos keep their order within a year. */
export function groupPhotosByYear(photos: readonly Photo[]): PhotoYear[] {
  const years = [...new Set(photos.map(photo => photo.takenYear))].sort((first, second) => second - first);
  return years.map(year => ({ year, photos: photos.filter(photo => photo.takenYear === year) }));
}

export function canCompareYears(photos: readonly Photo[]): boolean {
  return photos.some(photo => photo.takenYear !== photos[0].takenYear);
}
