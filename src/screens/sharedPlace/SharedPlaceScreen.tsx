import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isUnknownIdError } from '../../api/apiError';
import { useGetPlaceSummaryQuery } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { RootScreenProps } from '../../navigation/routes';
import { useTheme } from '../../styles';
import { LockedNotice } from './LockedNotice';

/** Replaces itself with the place of a link, or explains why that place cannot be shown. */
export function SharedPlaceScreen({ route, navigation }: RootScreenProps<'SharedPlace'>): React.JSX.Element {
  const { t } = useTranslation(['sharedPlace', 'common']);
  const { colors } = useTheme();
  const { placeId } = route.params;
  const isFocused = useIsFocused();
  const {
    currentData: place,
    error,
    isFetching,
  } = useGetPlaceSummaryQuery({ id: placeId }, { refetchOnMountOrArgChange: true });
  const isRemoved = !isFetching && isUnknownIdError(error);
  // After any other failure too, because Place detail has the saved copy and the retry.
  const shouldOpenPlace = isFocused && !isFetching && !isRemoved && !place?.locked;
  const showMap = (): void => navigateToTab(navigation, { screen: 'Map' });

  useEffect(() => {
    if (shouldOpenPlace) {
      navigation.replace('PlaceDetail', { placeId });
    }
  }, [shouldOpenPlace, navigation, placeId]);

  function renderContent(): React.JSX.Element {
    if (isRemoved) {
      return (
        <EmptyState
          icon="map-outline"
          tone="neutral"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{ label: t('showMap'), variant: 'inverse', onPress: showMap }}
        />
      );
    }
    if (place?.locked) {
      return <LockedNotice blurhash={place.blurhash} onShowMap={showMap} />;
    }
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.foregroundSecondary}
        style={styles.spinner}
      />
    );
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <StackHeader title={t('title')} backIcon="close" />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
