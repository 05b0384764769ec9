import { Easing } from 'react-native-reanimated';

/** Durations are in milliseconds. Reanimated skips these animations when Reduce Motion is on. */
export const motion = {
  timing: { duration: 220, easing: Easing.out(Easing.cubic) },
  spring: { damping: 22, stiffness: 240, mass: 1 },
  pressScale: 0.97,
  pressDuration: 90,
  reducedFadeDuration: 120,
  collapseDuration: 200,
  viewerDuration: 280,
  cameraDuration: 350,
  skeletonDelay: 150,
  shimmerDuration: 1200,
  snackbarDuration: 5000,
} as const;
