import type { BoundingBox } from '../../services/geo';
import type { MapCamera } from '../../services/mapView';
import { clamp } from '../../utils/clamp';
import { getLongitudeSpan, normalizeBbox } from '../../utils/geo/bbox';
import { fitCamera, getOffsetCoordinates, getScreenOffset, type Size } from '../../utils/geo/camera';
import { getWorldSize, type WorldPoint } from '../../utils/geo/mercator';

/** A rectangle in points from the top left of the map view. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const CORNERS = {
  topLeft: { xEdge: 'left', yEdge: 'top' },
  topRight: { xEdge: 'right', yEdge: 'top' },
  bottomLeft: { xEdge: 'left', yEdge: 'bottom' },
  bottomRight: { xEdge: 'right', yEdge: 'bottom' },
} as const;

export type Corner = keyof typeof CORNERS;

/** Keeps the touch targets of two handles apart. */
const MIN_FRAME_SIZE = 64;
const METERS_PER_DEGREE = 111_195;
/** Edges on a grid of about 1 km keep the centre of a request from being the device position. */
const STEPS_PER_DEGREE = 100;

export function moveCorner(frame: Frame, corner: Corner, { x, y }: WorldPoint, bounds: Frame): Frame {
  const { xEdge, yEdge } = CORNERS[corner];
  return {
    ...frame,
    ...(xEdge === 'left'
      ? { left: clamp(x, bounds.left, frame.right - MIN_FRAME_SIZE) }
      : { right: clamp(x, frame.left + MIN_FRAME_SIZE, bounds.right) }),
    ...(yEdge === 'top'
      ? { top: clamp(y, bounds.top, frame.bottom - MIN_FRAME_SIZE) }
      : { bottom: clamp(y, frame.top + MIN_FRAME_SIZE, bounds.bottom) }),
  };
}

/** From the centre of the map view to the centre of `frame`. */
export function getFrameOffset({ left, top, right, bottom }: Frame, mapSize: Size): WorldPoint {
  return { x: (left + right - mapSize.width) / 2, y: (top + bottom - mapSize.height) / 2 };
}

/** The camera that shows `target`'s position at the centre of `frame`. */
export function getFrameCamera(target: MapCamera, frame: Frame, mapSize: Size): MapCamera {
  const { x, y } = getFrameOffset(frame, mapSize);
  return { ...getOffsetCoordinates(target, { x: -x, y: -y }), zoom: target.zoom };
}

/** The largest frame within `bounds` that has the shape of `bbox`, and the camera that puts `bbox` in it. */
export function fitFrame(
  bbox: BoundingBox,
  bounds: Frame,
  mapSize: Size,
  maxZoom: number,
): { frame: Frame; camera: MapCamera } {
  const size = { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
  const target = fitCamera(bbox, size, { maxZoom });
  const bboxWidth = (getLongitudeSpan(bbox) / 360) * getWorldSize(target.zoom);
  const bboxHeight = 2 * getScreenOffset(target, { lat: bbox.south, lng: target.lng }, target.zoom).y;
  const insetX = (size.width - Math.max(bboxWidth, MIN_FRAME_SIZE)) / 2;
  const insetY = (size.height - Math.max(bboxHeight, MIN_FRAME_SIZE)) / 2;
  const frame = {
    left: bounds.left + insetX,
    top: bounds.top + insetY,
    right: bounds.right - insetX,
    bottom: bounds.bottom - insetY,
  };
  return { frame, camera: getFrameCamera(target, frame, mapSize) };
}

/** The area under `frame`, widened to the next grid lines. */
export function getFrameBbox(frame: Frame, camera: MapCamera, { width, height }: Size): BoundingBox {
  const northWest = getOffsetCoordinates(camera, { x: frame.left - width / 2, y: frame.top - height / 2 });
  const southEast = getOffsetCoordinates(camera, {
    x: frame.right - width / 2,
    y: frame.bottom - height / 2,
  });
  const roundDown = (degrees: number): number => Math.floor(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const roundUp = (degrees: number): number => Math.ceil(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return normalizeBbox({
    west: roundDown(northWest.lng),
    south: roundDown(southEast.lat),
    east: roundUp(southEast.lng),
    north: roundUp(northWest.lat),
  });
}

/** The width is measured through the centre, as the server does for its limit. */
export function getBboxSizeMeters(bbox: BoundingBox): Size {
  const centerLatRadians = ((bbox.south + bbox.north) / 2) * (Math.PI / 180);
  return {
    width: getLongitudeSpan(bbox) * Math.cos(centerLatRadians) * METERS_PER_DEGREE,
    height: (bbox.north - bbox.south) * METERS_PER_DEGREE,
  };
}
