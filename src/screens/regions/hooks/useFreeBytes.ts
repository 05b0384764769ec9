import { useCallback, useEffect, useState } from 'react';
import { useActionListener } from '../../../hooks/useActionListener';
import { selectDownloadedRegions } from '../../../offline/regions/regionsSlice';
import { useServices } from '../../../services/ServicesContext';
import { appForegrounded } from '../../../store/actions';
import { useAppSelector } from '../../../store/hooks';

/** Measures again when the regions change, and when the member returns from freeing space. */
export function useFreeBytes(): number | undefined {
  const { crashReporter, files } = useServices();
  const regionCount = useAppSelector(state => selectDownloadedRegions(state).length);
  const [freeBytes, setFreeBytes] = useState<number>();
  const measureFreeBytes = useCallback(() => {
    files.getFreeBytes().then(setFreeBytes, error => crashReporter.reportError(error));
  }, [crashReporter, files]);

  useEffect(measureFreeBytes, [measureFreeBytes, regionCount]);
  useActionListener(appForegrounded, measureFreeBytes);
  return freeBytes;
}
