import { useNavigation } from '@react-navigation/native';
import { api, type Tour } from '../../../api/generatedApi';
import { useProGate } from '../../../auth/useProGate';
import { getAccountPrefix } from '../../../offline/accountPaths';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { getEnclosingBbox, padBbox } from '../../../utils/geo/bbox';
import { useFailureSnackbar } from './useFailureSnackbar';

const REGION_PADDING_DEGREES = 0.05;

interface TourExport {
  shareGpx(): Promise<void>;
  downloadRegion(): void;
}

export function useTourExport(tour: Tour, userId: string): TourExport {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { files, sharing } = useServices();
  const { requirePro } = useProGate();
  const showFailure = useFailureSnackbar();

  return {
    async shareGpx() {
      const path = `${getAccountPrefix(userId)}/vestige-tour.gpx`;
      const request = api.endpoints.exportTour.initiate(
        { id: tour.id },
        { subscribe: false, forceRefetch: true },
      );
      try {
        await files.writeText(path, await dispatch(request).unwrap());
        await sharing.shareFile({ path, mimeType: 'application/gpx+xml' });
      } catch (error) {
        showFailure(error);
      }
    },
    downloadRegion() {
      const bbox = padBbox(getEnclosingBbox(tour.places), REGION_PADDING_DEGREES);
      requirePro('offlineRegions', () => navigation.navigate('DrawRegion', { bbox, name: tour.title }));
    },
  };
}
