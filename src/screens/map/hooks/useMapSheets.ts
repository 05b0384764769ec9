import { useCallback, useEffect, useState } from 'react';
import type { TabScreenProps } from '../../../navigation/routes';
import type { BoundingBox } from '../../../services/geo';
import type { PlaceList } from '../components/PlaceListSheet';

type SheetName = 'filters' | 'layers' | 'list';

interface MapSheets {
  openSheetName: SheetName | null;
  /** Stays set after the list closes, so that the sheet keeps its rows while it slides out. */
  list: PlaceList | null;
  openSheet(name: 'filters' | 'layers'): void;
  listViewport(bbox: BoundingBox): void;
  listCluster(bbox: BoundingBox): void;
  closeSheet(): void;
}

export function useMapSheets({ route, navigation }: TabScreenProps<'Map'>): MapSheets {
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const [list, setList] = useState<PlaceList | null>(null);

  const requestedSheet = route.params?.sheet;
  useEffect(() => {
    if (requestedSheet) {
      setOpenSheetName(requestedSheet === 'none' ? null : requestedSheet);
      navigation.setParams({ sheet: undefined });
    }
  }, [navigation, requestedSheet]);

  const openList = useCallback((source: PlaceList['source'], bbox: BoundingBox) => {
    setList({ source, bbox });
    setOpenSheetName('list');
  }, []);

  return {
    openSheetName,
    list,
    openSheet: setOpenSheetName,
    listViewport: bbox => openList('viewport', bbox),
    listCluster: useCallback(bbox => openList('cluster', bbox), [openList]),
    closeSheet: () => setOpenSheetName(null),
  };
}
