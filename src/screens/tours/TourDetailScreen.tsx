import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../auth/useSession';
import { IconButton } from '../../components/common/IconButton';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useStyles, type Theme } from '../../styles';
import { InviteCodeCard } from './components/InviteCodeCard';
import { SavedCopyBanner } from './components/SavedCopyBanner';
import { TourFallback } from './components/TourFallback';
import { PANEL_OVERLAP, TourHero } from './components/TourHero';
import { TourMenu } from './components/TourMenu';
import { TourPlaces } from './components/TourPlaces';
import { useTour } from './hooks/useTour';

/** The scroll offset at which the title in the hero reaches the header. */
const TITLE_HIDDEN_OFFSET = 110;

export function TourDetailScreen({ navigation, route }: RootScreenProps<'TourDetail'>): React.JSX.Element {
  const { t } = useTranslation('tours');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const { user } = useSession();
  const { tourId } = route.params;
  const query = useTour(tourId);
  const { data: tour, savedAt } = query;

  if (!tour || !user) {
    return <TourFallback query={query} />;
  }
  const canEdit = tour.ownerId === user.id && savedAt === null;
  const buttonVariant = isHeroHidden ? 'plain' : 'overlay';

  return (
    <Screen edges={[]} statusBarStyle={isHeroHidden ? undefined : 'light-content'}>
      <HeroHeader title={tour.title} isOpaque={isHeroHidden}>
        {tour.places.length > 0 && (
          <IconButton
            icon="map-outline"
            label={t('detail.showMap')}
            variant={buttonVariant}
            onPress={() => navigation.navigate('TourMap', { tourId })}
          />
        )}
        <TourMenu tour={tour} userId={user.id} buttonVariant={buttonVariant} />
      </HeroHeader>
      <Animated.ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={event => setIsHeroHidden(event.nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <TourHero tour={tour} />
        <View style={styles.panel}>
          <SavedCopyBanner savedAt={savedAt} />
          <InviteCodeCard tour={tour} canRegenerate={canEdit} />
          <TourPlaces tour={tour} canEdit={canEdit} scrollRef={scrollRef} />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      gap: spacing.space16,
      marginTop: -PANEL_OVERLAP,
      padding: spacing.space16,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
      backgroundColor: colors.screenBackground,
    },
  });
