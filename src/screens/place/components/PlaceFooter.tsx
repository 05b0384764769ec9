import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Footer } from '../../../components/layout/Footer';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsLargeText } from '../../../styles';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';

interface PlaceFooterProps {
  place: Place;
}

export function PlaceFooter({
  place: { id, status, submittedBy, commentCount },
}: PlaceFooterProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { user } = useSession();
  const { formatNumber } = useFormatters();
  const { openAddPhotos, openComments, openAddToTour } = usePlaceNavigation(id);

  if (status === 'approved') {
    return (
      <Footer style={styles.row}>
        {isLargeText ? (
          <IconButton
            icon="camera-outline"
            label={t('actions.addPhotos')}
            variant="primary"
            size={52}
            onPress={openAddPhotos}
            style={styles.primary}
          />
        ) : (
          <Button
            label={t('actions.addPhotos')}
            icon="camera-outline"
            onPress={openAddPhotos}
            style={styles.primary}
          />
        )}
        <Button
          label={formatNumber(commentCount)}
          accessibilityLabel={t('comments.open', { count: commentCount })}
          icon="chatbubble-outline"
          variant="tonal"
          onPress={openComments}
          style={styles.comments}
        />
        <IconButton
          icon="trail-sign-outline"
          label={t('actions.addToTour')}
          variant="tonal"
          size={52}
          onPress={openAddToTour}
        />
      </Footer>
    );
  }
  if (user?.id === submittedBy && (status === 'pending' || status === 'rejected')) {
    return (
      <Footer>
        <Button
          label={t('actions.edit')}
          icon="create-outline"
          onPress={() => navigation.navigate('SubmitPlace', { placeId: id })}
        />
      </Footer>
    );
  }
  return <View style={{ height: insets.bottom }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  primary: { flex: 1, paddingHorizontal: 12 },
  comments: { paddingHorizontal: 16 },
});
