import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';

interface PhotoOrderButtonsProps {
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
}

/** The alternative to dragging a photo. */
export function PhotoOrderButtons({ index, photoCount, onMove }: PhotoOrderButtonsProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  return (
    <View style={styles.row}>
      <Button
        label={t('photos.makeCover')}
        icon="star-outline"
        variant="tonal"
        size="small"
        isDisabled={index === 0}
        onPress={() => onMove(0)}
        style={styles.cover}
      />
      <IconButton
        icon="arrow-back"
        label={t('photos.moveEarlier')}
        variant="tonal"
        size={36}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-forward"
        label={t('photos.moveLater')}
        variant="tonal"
        size={36}
        isDisabled={index === photoCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cover: { flex: 1 },
});
