import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { type Theme, useStyles, useTheme } from '../../../styles';

interface AddPhotoTileProps {
  isBusy: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ isBusy, onPress }: AddPhotoTileProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-label={t('photos.addLabel')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name="camera-outline" size={24} color="accent" />
      )}
      <AppText variant="labelSmall" color="accent" isCentered maxFontSizeMultiplier={1.4}>
        {t('photos.add')}
      </AppText>
    </PressableScale>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space4,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.accent,
      borderRadius: radii.radius16,
    },
  });
