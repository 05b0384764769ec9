import { useState } from 'react';
import type { Place, PlaceChanges } from '../../../api/generatedApi';

export interface PlaceEdits {
  /** The place with the reviewer's edits applied. */
  editedPlace: Place;
  changes: PlaceChanges;
  hasEdits: boolean;
  /** Whether someone else changed the place after the reviewer opened it. */
  hasNewVersion: boolean;
  addChanges: (changes: PlaceChanges) => void;
  setProOnly: (proOnly: boolean) => void;
}

/** Keeps edits apart from `place`, so that they survive the arrival of a newer version. */
export function usePlaceEdits(place: Place): PlaceEdits {
  const [initialVersion] = useState(place.version);
  const [changes, setChanges] = useState<PlaceChanges>({});
  const [chosenProOnly, setProOnly] = useState<boolean>();
  const proOnly = chosenProOnly ?? place.proOnly;
  return {
    editedPlace: { ...place, ...changes, proOnly },
    changes,
    hasEdits: Object.keys(changes).length > 0 || proOnly !== place.proOnly,
    hasNewVersion: place.version !== initialVersion,
    addChanges: newChanges => setChanges({ ...changes, ...newChanges }),
    setProOnly,
  };
}
