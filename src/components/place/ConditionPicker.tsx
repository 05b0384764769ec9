import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColumnCount, useStyles, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { ConditionIcon } from './ConditionIcon';
import { CONDITIONS, type Condition } from './conditions';

const GRID = { columnCounts: [4, 2], fontSize: 12, columnPadding: 20, margin: 32 };

interface ConditionPickerProps {
  selectedConditions: readonly Condition[];
  onPress: (condition: Condition) => void;
  isMultiple?: boolean;
}

export function ConditionPicker({
  selectedConditions,
  onPress,
  isMultiple,
}: ConditionPickerProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const styles = useStyles(createStyles);
  const columnCount = useColumnCount(
    CONDITIONS.map(condition => t(`conditions.${condition}`)),
    GRID,
  );
  // Less than a full share, which leaves room for the gaps.
  const flexBasis = `${80 / columnCount}%` as const;

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={t('labels.condition')} style={styles.row}>
      {CONDITIONS.map(condition => {
        const isSelected = selectedConditions.includes(condition);
        const color = isSelected ? 'onForeground' : 'foreground';
        return (
          <PressableScale
            key={condition}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onPress(condition)}
            style={[styles.option, { flexBasis }, isSelected && styles.selected]}
          >
            <ConditionIcon condition={condition} size={20} color={color} />
            <AppText variant="labelSmall" color={color} isCentered>
              {t(`conditions.${condition}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.space8 },
    option: {
      flexGrow: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space6,
      paddingVertical: spacing.space8,
      borderWidth: 1,
      borderRadius: radii.radius16,
      borderColor: colors.separator,
      backgroundColor: colors.cardBackground,
    },
    selected: { borderColor: colors.foreground, backgroundColor: colors.foreground },
  });
