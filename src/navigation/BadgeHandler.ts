import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useListBadgesQuery, type BadgeId } from '../api/generatedApi';
import { navigationRef } from './navigationRef';

/** Screens for browsing. On any other, a celebration waits, so that it never covers a form. */
const CELEBRATION_ROUTES = ['Map', 'Discover', 'Feed', 'Achievements', 'MySubmissions'];

/** Opens the celebration of the member's new badges. Mount it once per account. */
export function BadgeHandler(): null {
  const { data } = useListBadgesQuery();
  // A response that was in flight can still call a celebrated badge new.
  const celebratedIds = useRef(new Set<BadgeId>());

  useEffect(() => {
    function openCelebration(): void {
      const badgeIds = (data?.items ?? [])
        .filter(badge => badge.isNew && !celebratedIds.current.has(badge.id))
        .map(badge => badge.id);
      if (
        badgeIds.length > 0 &&
        CELEBRATION_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '') &&
        !Keyboard.isVisible()
      ) {
        badgeIds.forEach(badgeId => celebratedIds.current.add(badgeId));
        navigationRef.navigate('BadgeCelebration', { badgeIds });
      }
    }

    openCelebration();
    return navigationRef.addListener('state', openCelebration);
  }, [data]);

  return null;
}
