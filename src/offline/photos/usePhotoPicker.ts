import { useState } from 'react';
import type { PhotoPickerResult } from '../../services/photoPicker';
import { useServices } from '../../services/ServicesContext';
import { getPhotoDirectory } from '../accountPaths';
import { useOfflineAccount } from '../useOfflineAccount';
import { importPhotos, type PhotoRefusal } from './importPhotos';
import type { LocalPhoto } from './photo';

export type PhotoProblem = PhotoRefusal | Exclude<PhotoPickerResult['status'], 'picked' | 'cancelled'>;

interface PhotoPickerState {
  /** Resolves with up to `maxCount` photos. Files that no draft or queue entry uses go at the next launch. */
  pickPhotos(source: 'library' | 'camera', maxCount: number): Promise<LocalPhoto[]>;
  isPicking: boolean;
  /** Why the last pick gave fewer photos than the member chose, one element for each file. */
  problems: PhotoProblem[];
  clearProblems(): void;
}

export function usePhotoPicker(): PhotoPickerState {
  const services = useServices();
  const { accountId } = useOfflineAccount();
  const [isPicking, setIsPicking] = useState(false);
  const [problems, setProblems] = useState<PhotoProblem[]>([]);

  async function pickPhotos(source: 'library' | 'camera', maxCount: number): Promise<LocalPhoto[]> {
    // To the system picker, a selection limit of 0 means unlimited.
    if (maxCount <= 0) {
      setProblems(['limit']);
      return [];
    }
    setIsPicking(true);
    try {
      const result = await services.photoPicker.pickPhotos(source, maxCount);
      if (result.status !== 'picked') {
        setProblems(result.status === 'cancelled' ? [] : [result.status]);
        return [];
      }
      const directory = getPhotoDirectory(accountId);
      const { photos, refusals } = await importPhotos(services, directory, result.photos, maxCount);
      setProblems(refusals);
      return photos;
    } finally {
      setIsPicking(false);
    }
  }

  return { pickPhotos, isPicking, problems, clearProblems: () => setProblems([]) };
}
