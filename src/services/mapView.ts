import type { ComponentType, ReactNode, Ref } from 'react';
import type { BoundingBox, Coordinates } from './geo';

/** `zoom` is the fractional Web Mercator zoom for tiles of 256 points. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapViewport {
  camera: MapCamera;
  bbox: BoundingBox;
}

/** `directory` is a `FileStore` path that holds `{z}/{x}/{y}` files without an extension. */
export type TileSource = { type: 'url'; urlTemplate: string } | { type: 'directory'; directory: string };

export interface TileLayer {
  id: string;
  source: TileSource;
  minZoom: number;
  maxZoom: number;
  /** Above this zoom the view scales the parent tile instead of requesting one. */
  maxNativeZoom: number;
}

export interface MapViewHandle {
  animateCamera(camera: MapCamera, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  minZoom: number;
  maxZoom: number;
  /** Drawn in order. A lower layer shows wherever an upper layer has no tile. */
  tileLayers: TileLayer[];
  backgroundColor: string;
  isInteractive: boolean;
  /** Called after the first layout and after each camera movement ends. */
  onViewportChange?(viewport: MapViewport): void;
  onPress?(): void;
  /** `MapMarker`, `MapCircle`, `MapPolyline` and `MapRectangle` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  width: number;
  height: number;
  anchor: 'center' | 'bottom';
  zIndex?: number;
  /** Android draws a marker to a bitmap, and redraws it when this value changes. */
  contentKey: string;
  accessibilityLabel: string;
  onPress?(): void;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapPolylineProps {
  positions: Coordinates[];
  strokeColor: string;
  strokeWidth: number;
  /** The length of each dash and each gap, in points. Without it the line is solid. */
  dashLength?: number;
}

export interface MapRectangleProps {
  /** Must be narrower than 180° and must not cross the antimeridian. */
  bbox: BoundingBox;
  fillColor: string;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapCircle: ComponentType<MapCircleProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
  MapRectangle: ComponentType<MapRectangleProps>;
  /** Makes the tiles shipped with the app readable, and returns the source of each style. */
  prepareBundledTiles(): Promise<Record<'light' | 'dark', TileSource>>;
}
