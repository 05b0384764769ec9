import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface PagerHeaderProps {
  index: number;
  imageCount: number;
  isZoomed: boolean;
  onToggleZoom: () => void;
  onClose: () => void;
  trailing?: ReactNode;
}

export function PagerHeader({
  index,
  imageCount,
  isZoomed,
  onToggleZoom,
  onClose,
  trailing,
}: PagerHeaderProps): React.JSX.Element {
  const { t } = useTranslation(['viewer', 'common']);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton icon="close" label={t('common:actions.close')} variant="tonal" onPress={onClose} />
      </View>
      {imageCount > 1 && (
        <AppText role="heading" aria-live="polite" variant="titleMedium" maxFontSizeMultiplier={1.3}>
          {t('position', { position: index + 1, total: imageCount })}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
          variant="tonal"
          onPress={onToggleZoom}
        />
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16, marginBottom: 8 },
  side: { flex: 1, flexDirection: 'row', gap: 8 },
  trailing: { justifyContent: 'flex-end' },
});
