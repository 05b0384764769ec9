import { useCallback, useState } from 'react';
import { useProGate } from '../../../auth/useProGate';
import { useBackButton } from '../../../components/common/useBackButton';
import { getClusterBbox, isPin, type Marker, type Pin } from '../../../components/map/markers/marker';
import { useActionListener } from '../../../hooks/useActionListener';
import type { BoundingBox } from '../../../services/geo';
import { useServices } from '../../../services/ServicesContext';
import { proLapsed, signedOut } from '../../../store/actions';
import { getClusterCamera, getSelectionCamera, isSelectionCovered } from '../cameraTargets';
import type { CameraControl } from './useMapCamera';

/** A tapped pin has a name and a category. A place that another screen asks for has neither yet. */
export type SelectedPin = Pick<Pin, 'id' | 'lat' | 'lng'> & Partial<Pick<Pin, 'name' | 'categoryId'>>;

interface MarkerSelection {
  selectedPin: SelectedPin | null;
  selectPin(pin: SelectedPin | null): void;
  pressMarker(marker: Marker): void;
}

/** `onListCluster` receives the bounds of a cluster that zooming cannot separate. It must be stable. */
export function useMarkerSelection(
  control: CameraControl,
  onListCluster: (bbox: BoundingBox) => void,
): MarkerSelection {
  const { haptics } = useServices();
  const { requirePro } = useProGate();
  const [selectedPin, selectPin] = useState<SelectedPin | null>(null);

  useBackButton(selectedPin !== null, () => selectPin(null));
  useActionListener(proLapsed, () => selectPin(null));
  useActionListener(signedOut, () => selectPin(null));

  const pressMarker = useCallback(
    (marker: Marker) => {
      haptics.triggerHaptic('impactLight');
      const camera = control.getCamera();
      if (!isPin(marker)) {
        selectPin(null);
        const clusterCamera = getClusterCamera(marker, camera.zoom, control.getSize(), control.maxZoom);
        return clusterCamera ? control.moveCamera(clusterCamera) : onListCluster(getClusterBbox(marker));
      }
      const showPin = (): void => {
        selectPin(marker);
        if (isSelectionCovered(marker, camera, control.getSize())) {
          control.moveCamera(getSelectionCamera(marker, camera.zoom, control.getSize()));
        }
      };
      return marker.locked ? requirePro('lockedPlace', showPin) : showPin();
    },
    [control, haptics, onListCluster, requirePro],
  );

  return { selectedPin, selectPin, pressMarker };
}
