import { useEffect, useEffectEvent } from 'react';
import { useSignInGate } from '../auth/useSignInGate';
import { useServices } from '../services/ServicesContext';
import { navigationRef } from './navigationRef';
import { type AppLink, parseLink } from './parseLink';
import { useAcceptInvite } from './useAcceptInvite';

/** A link waits while one of these is shown, so that it skips neither the safety notice nor a sign-in. */
const BLOCKING_ROUTE_NAMES = ['Onboarding', 'SignIn'];

function canOpenLink(): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return state?.routes.every(route => !BLOCKING_ROUTE_NAMES.includes(route.name)) ?? false;
}

/** Opens the link that launched the app, and those that arrive later. */
export function useLinkNavigation(): void {
  const { links } = useServices();
  const { requireSignIn } = useSignInGate();
  const acceptInvite = useAcceptInvite();

  const openLink = useEffectEvent((link: AppLink) => {
    switch (link.type) {
      case 'place':
        return navigationRef.navigate('SharedPlace', { placeId: link.placeId });
      case 'tour':
        return requireSignIn('tour', () => navigationRef.navigate('JoinTour', { code: link.code }));
      case 'invite':
        return requireSignIn('invite', () => acceptInvite(link.inviteCode));
    }
  });

  useEffect(() => {
    let pendingLink: AppLink | null = null;

    function openPendingLink(): void {
      const link = pendingLink;
      if (link && canOpenLink()) {
        pendingLink = null;
        openLink(link);
      }
    }

    function receiveUrl(url: string | null): void {
      pendingLink = (url ? parseLink(url) : null) ?? pendingLink;
      openPendingLink();
    }

    links.getInitialUrl().then(receiveUrl);
    const subscriptions = [links.onUrl(receiveUrl), navigationRef.addListener('state', openPendingLink)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links]);
}
