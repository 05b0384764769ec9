import React, { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../auth/useSession';
import { BaseMap } from '../../components/map/BaseMap';
import { countPlaces } from '../../components/map/markers/marker';
import { useMapMarkers } from '../../components/map/markers/useMapMarkers';
import { getMaxLegibleZoom } from '../../components/map/tileLayers';
import { useTileStyles } from '../../components/map/useTileStyles';
import { ProNotice } from '../../components/pro/ProNotice';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { TabScreenProps } from '../../navigation/routes';
import { useOwnPlaceFields } from '../../offline/regions/useOwnPlaceFields';
import { useAppSelector } from '../../store/hooks';
import { selectFilters, selectLayer } from '../../store/mapSlice';
import { containsCoordinates } from '../../utils/geo/bbox';
import { getRadiusCamera } from './cameraTargets';
import { LayerSheet } from './components/LayerSheet';
import { MapContent } from './components/MapContent';
import { MapControls } from './components/MapControls';
import { MapNotice } from './components/MapNotice';
import { MapOverlay } from './components/MapOverlay';
import { PlaceListSheet } from './components/PlaceListSheet';
import { PreviewCard } from './components/PreviewCard';
import { LockedCountPill, SatellitePill } from './components/ProPills';
import { RegionBoundaries } from './components/RegionBoundaries';
import { SearchBar } from './components/SearchBar';
import { FilterChips } from './filters/FilterChips';
import { countActiveFilters } from './filters/filterSelection';
import { FilterSheet } from './filters/FilterSheet';
import { useApplicableFilters, useMapCriteria } from './filters/useMapCriteria';
import { useMapCamera } from './hooks/useMapCamera';
import { useMapFocus } from './hooks/useMapFocus';
import { useMapSheets } from './hooks/useMapSheets';
import { useMarkerSelection } from './hooks/useMarkerSelection';
import { usePreviewPlace } from './hooks/usePreviewPlace';

export function MapScreen({ route, navigation }: TabScreenProps<'Map'>): React.JSX.Element {
  const { isPro } = useSession();
  const { position } = useDeviceLocation();
  const layer = useAppSelector(state => (isPro ? selectLayer(state) : 'standard'));
  const isSatellite = layer === 'satellite';
  const { control, grid, viewportBbox, zoomState, mapProps } = useMapCamera(
    getMaxLegibleZoom(isSatellite ? 'satellite' : 'light', useTileStyles()),
  );
  const filterSelection = useApplicableFilters(useAppSelector(selectFilters));
  const criteria = useMapCriteria(filterSelection);
  const source = useMapMarkers(grid, criteria);
  const { placeCount, lockedCount } = countPlaces(
    source.markers.filter(marker => viewportBbox && containsCoordinates(viewportBbox, marker)),
  );
  const { openSheetName, list, openSheet, listViewport, listCluster, closeSheet } = useMapSheets({
    route,
    navigation,
  });
  const openLayers = useCallback(() => openSheet('layers'), [openSheet]);
  const { selectedPin, selectPin, pressMarker } = useMarkerSelection(control, listCluster);
  const preview = usePreviewPlace(selectedPin?.id);
  // The map stays mounted, so it keeps the cached fields current for the places of offline regions.
  useOwnPlaceFields();
  const { droppedPin, removeDroppedPin } = useMapFocus({
    route,
    navigation,
    control,
    isMapReady: grid !== null,
    selectPin,
  });

  function clearSelection(): void {
    selectPin(null);
    removeDroppedPin();
  }

  function showRadius(kilometers: number): void {
    if (position) {
      control.moveCamera(getRadiusCamera(position, kilometers, control.getSize(), control.maxZoom));
    }
  }

  return (
    <View style={styles.screen}>
      <BaseMap {...mapProps} isSatellite={isSatellite} onPress={clearSelection}>
        {source.offlineRegions.length > 0 && (
          <RegionBoundaries bboxes={source.offlineRegions.map(region => region.bbox)} />
        )}
        <MapContent
          markers={source.markers}
          selectedPin={selectedPin}
          selectedPlace={preview.place}
          droppedPin={droppedPin}
          radius={criteria.filters.radius}
          onMarkerPress={pressMarker}
        />
      </BaseMap>
      <MapOverlay
        isSatellite={isSatellite}
        header={
          <>
            <SearchBar />
            <FilterChips
              selection={filterSelection}
              onOpenFilters={() => openSheet('filters')}
              onOpenList={() => grid && listViewport(grid.visibleBbox)}
            />
            <ProNotice style={styles.proNotice} />
            <MapNotice
              source={source}
              isEmpty={placeCount === 0 && !selectedPin}
              hasFilters={countActiveFilters(filterSelection) > 0}
              onZoomOut={() => control.zoomBy(-2)}
            />
          </>
        }
        controls={
          <>
            {!selectedPin && lockedCount > 0 && <LockedCountPill lockedCount={lockedCount} />}
            {!selectedPin && isSatellite && <SatellitePill onPress={openLayers} />}
            <MapControls
              {...zoomState}
              control={control}
              isSatellite={isSatellite}
              isCompact={selectedPin !== null}
              onOpenLayers={openLayers}
            />
          </>
        }
        card={selectedPin && <PreviewCard {...preview} pin={selectedPin} onClose={clearSelection} />}
      />
      <FilterSheet
        isOpen={openSheetName === 'filters'}
        grid={grid}
        onClose={closeSheet}
        onRadiusApplied={showRadius}
      />
      <LayerSheet
        isOpen={openSheetName === 'layers'}
        currentLayer={layer}
        control={control}
        onClose={closeSheet}
      />
      {list && (
        <PlaceListSheet
          isOpen={openSheetName === 'list'}
          list={list}
          criteria={criteria}
          visibleMarkers={source.visibleMarkers}
          usesRegions={source.offlineRegions.length > 0}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  proNotice: { marginHorizontal: 16, marginBottom: 8 },
});
