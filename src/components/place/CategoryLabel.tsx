import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles';
import { AppText } from '../common/AppText';
import type { CategoryId } from './categories';
import { CategoryIcon } from './CategoryIcon';

interface CategoryLabelProps {
  categoryId: CategoryId;
  /** Replaces the category's name beside its icon. */
  label?: string;
  /** Follows the name after a middle dot, such as a distance. */
  detail?: string | null;
  variant?: 'overline' | 'caption';
}

export function CategoryLabel({
  categoryId,
  label,
  detail,
  variant = 'overline',
}: CategoryLabelProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const { categoryColors } = useTheme();
  return (
    <View style={styles.row}>
      <CategoryIcon categoryId={categoryId} size={13} />
      <AppText variant={variant} color="foregroundSecondary" style={styles.text}>
        <AppText
          variant={variant}
          color="foregroundSecondary"
          style={variant === 'overline' && { color: categoryColors[categoryId] }}
        >
          {label ?? t(`categories.${categoryId}`)}
        </AppText>
        {detail ? ` · ${detail}` : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
