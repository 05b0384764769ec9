import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../styles';
import { getPageStep } from './geometry';
import type { Zoom } from './useZoom';

const CLOSE_DISTANCE = 120;
/** The share of a drag past the first or last page that the page follows. */
const OVERSCROLL_RATIO = 0.3;

interface PagerPanOptions {
  pageIndex: number;
  firstPageIndex: number;
  lastPageIndex: number;
  pageWidth: number;
  zoom: Zoom;
  onPageChange: (pageIndex: number) => void;
  onClose: () => void;
}

interface PagerPan {
  panGesture: PanGesture;
  /** The fractional index of the page in the centre. */
  pagePosition: SharedValue<number>;
  /** The vertical distance of the drag that closes the pager. */
  dragY: SharedValue<number>;
}

/** One drag pans a zoomed image, changes the page or closes the pager. Its start decides which, until a pinch joins it. */
export function usePagerPan({
  pageIndex,
  firstPageIndex,
  lastPageIndex,
  pageWidth,
  zoom: { transform, releasePan, resetZoom },
  onPageChange,
  onClose,
}: PagerPanOptions): PagerPan {
  const { scale, offsetX, offsetY } = transform;
  const mode = useSharedValue<'pan' | 'page' | 'close'>('page');
  const touchStart = useSharedValue({ x: 0, y: 0 });
  const pagePosition = useSharedValue(pageIndex);
  const dragY = useSharedValue(0);

  useEffect(() => {
    resetZoom();
    // Only the adjacent pages are mounted, so a longer jump has nothing to scroll through.
    const isAdjacent = Math.abs(pagePosition.get() - pageIndex) <= 1;
    pagePosition.set(isAdjacent ? withTiming(pageIndex, motion.timing) : pageIndex);
  }, [pageIndex, pagePosition, resetZoom]);

  function cancelDrag(): void {
    'worklet';
    pagePosition.set(withTiming(pageIndex, motion.timing));
    dragY.set(withSpring(0, motion.spring));
  }

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => touchStart.set({ x, y }))
    .onStart(({ numberOfPointers, x, y }) => {
      if (numberOfPointers > 1 || scale.get() > 1) {
        mode.set('pan');
      } else {
        const isVertical = Math.abs(y - touchStart.get().y) > Math.abs(x - touchStart.get().x);
        mode.set(isVertical ? 'close' : 'page');
      }
    })
    .onChange(({ changeX, changeY, numberOfPointers, translationX, translationY }) => {
      // The second finger of a pinch often lands after the first has started a drag.
      if (numberOfPointers > 1 && mode.get() !== 'pan') {
        mode.set('pan');
        cancelDrag();
      }
      if (mode.get() === 'pan') {
        offsetX.set(offsetX.get() + changeX);
        offsetY.set(offsetY.get() + changeY);
      } else if (mode.get() === 'close') {
        dragY.set(translationY);
      } else {
        const position = pageIndex - translationX / pageWidth;
        const boundedPosition = clamp(position, firstPageIndex, lastPageIndex);
        pagePosition.set(boundedPosition + (position - boundedPosition) * OVERSCROLL_RATIO);
      }
    })
    .onEnd(({ translationX, velocityX, velocityY }, isCompleted) => {
      if (mode.get() === 'pan') {
        releasePan(velocityX, velocityY);
      } else if (isCompleted && mode.get() === 'page') {
        const step = getPageStep(translationX, velocityX, pageWidth);
        const nextPageIndex = clamp(pageIndex + step, firstPageIndex, lastPageIndex);
        pagePosition.set(withTiming(nextPageIndex, motion.timing));
        scheduleOnRN(onPageChange, nextPageIndex);
      } else if (isCompleted && dragY.get() > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        cancelDrag();
      }
    });

  return { panGesture, pagePosition, dragY };
}
