import React, { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme } from '../../../styles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SheetContext } from './SheetContext';

export function SheetHeader(): React.JSX.Element {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const { title, subtitle, headerAction, onClose } = useContext(SheetContext);
  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="headlineMedium" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          {headerAction}
          <IconButton icon="close" label={t('actions.close')} variant="tonal" size={32} onPress={onClose} />
        </View>
      )}
      {subtitle !== undefined && (
        <AppText color="foregroundSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    header: { paddingHorizontal: spacing.space20, paddingBottom: spacing.space8 },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginVertical: spacing.space8,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.separator,
    },
    titleRow: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.space16 },
    title: { flex: 1 },
  });
