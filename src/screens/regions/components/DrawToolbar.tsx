import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { useLocate } from '../../../hooks/useLocate';
import { useStyles, type Theme } from '../../../styles';
import type { RegionFrame } from '../hooks/useRegionFrame';

const ZOOM_STEP = 0.5;

/** The two buttons beside the hint resize the region without a gesture. */
export function DrawToolbar({
  zoomBy,
  centerOn,
}: Pick<RegionFrame, 'zoomBy' | 'centerOn'>): React.JSX.Element {
  const { t } = useTranslation(['regions', 'common']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const locateDevice = useLocate();

  async function showDevicePosition(): Promise<void> {
    const position = await locateDevice();
    if (position) {
      centerOn(position);
    }
  }

  return (
    <View style={[styles.toolbar, { marginTop: insets.top }]}>
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        variant="floating"
        onPress={navigation.goBack}
      />
      <View style={styles.hint}>
        <IconButton icon="remove" label={t('draw.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <AppText variant="labelLarge" isCentered maxFontSizeMultiplier={1.2} style={styles.hintText}>
          {t('draw.hint')}
        </AppText>
        <IconButton icon="add" label={t('draw.zoomOut')} onPress={() => zoomBy(-ZOOM_STEP)} />
      </View>
      <IconButton
        icon="navigate-outline"
        label={t('draw.locate')}
        variant="floating"
        onPress={showDevicePosition}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      paddingTop: spacing.space6,
    },
    hint: {
      ...shadows.shadowMedium,
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.radius24,
      backgroundColor: colors.cardBackground,
    },
    hintText: { flex: 1 },
  });
