import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import React, { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useStyles, type Theme } from '../../../styles';
import { SheetContext } from './SheetContext';

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const { onClose } = useContext(SheetContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('actions.dismiss')}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ backdrop: { flex: 1, backgroundColor: colors.modalBackdrop } });
