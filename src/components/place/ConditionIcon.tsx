import React, { Fragment } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme, type ColorName } from '../../styles';
import type { Condition } from './conditions';

const BAR_HEIGHTS: Record<Condition, number[]> = {
  intact: [12, 12, 12, 12],
  decaying: [12, 12, 9, 6],
  ruined: [10, 5, 7, 2.5],
  demolished: [2.5, 2.5, 2.5, 2.5],
};
const BAR_PITCH = 13 / 3;

interface ConditionIconProps {
  condition: Condition;
  /** The width. The height is three quarters of it. */
  size?: number;
  color?: ColorName;
}

export function ConditionIcon({
  condition,
  size = 16,
  color = 'foreground',
}: ConditionIconProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size * 0.75} viewBox="0 0 16 12" fill={colors[color]}>
      {BAR_HEIGHTS[condition].map((height, index) => (
        <Fragment key={index}>
          <Rect x={index * BAR_PITCH} width={3} height={12} rx={1} opacity={0.2} />
          <Rect x={index * BAR_PITCH} y={12 - height} width={3} height={height} rx={1} />
        </Fragment>
      ))}
    </Svg>
  );
}
