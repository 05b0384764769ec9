import React from 'react';
import { useTheme, type ColorName } from '../../styles';
import { Icon } from '../common/Icon';
import { CATEGORY_ICONS, type CategoryId } from './categories';

interface CategoryIconProps {
  categoryId: CategoryId;
  size?: number;
  isOutlined?: boolean;
  /** Defaults to the category colour. */
  color?: ColorName;
}

export function CategoryIcon({
  categoryId,
  size = 16,
  isOutlined,
  color,
}: CategoryIconProps): React.JSX.Element {
  const { colors, categoryColors } = useTheme();
  const name = CATEGORY_ICONS[categoryId];
  return (
    <Icon
      name={isOutlined ? `${name}-outline` : name}
      size={size}
      tint={color ? colors[color] : categoryColors[categoryId]}
    />
  );
}
