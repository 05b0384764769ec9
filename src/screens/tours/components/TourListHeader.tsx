import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ProNotice } from '../../../components/pro/ProNotice';
import { MIN_TOUCH_SIZE } from '../../../styles';
import { useTourLimit } from '../hooks/useTourLimit';
import { SavedCopyBanner } from './SavedCopyBanner';

interface TourListHeaderProps {
  savedAt: number | null;
}

export function TourListHeader({ savedAt }: TourListHeaderProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const { counts, remainingCount, requireTourCapacity } = useTourLimit();
  const isAtLimit = remainingCount === 0;

  return (
    <View style={styles.header}>
      <SavedCopyBanner savedAt={savedAt} />
      <ProNotice ownTourCount={counts?.ownCount} />
      <View style={styles.actions}>
        <Button
          label={t('newTour')}
          icon={isAtLimit ? 'lock-closed-outline' : 'add'}
          variant={isAtLimit ? 'tonal' : 'inverse'}
          size="small"
          onPress={() => requireTourCapacity(() => navigation.navigate('NewTour'))}
          style={styles.action}
        />
        <Button
          label={t('enterCode')}
          icon="key-outline"
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('JoinTour')}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: 16, paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '45%', minHeight: MIN_TOUCH_SIZE },
});
