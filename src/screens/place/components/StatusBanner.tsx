import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { Banner } from '../../../components/common/Banner';
import { useRejectReason } from '../../../hooks/useRejectReason';

const STATUS_TONES = {
  pending: 'info',
  rejected: 'error',
  withdrawn: 'neutral',
  hidden: 'neutral',
  removed: 'neutral',
} as const;

interface StatusBannerProps {
  place: Place;
}

/** Tells the submitter or a reviewer why the place is not on the map. */
export function StatusBanner({ place }: StatusBannerProps): React.JSX.Element | null {
  const { t } = useTranslation('placeDetail');
  const navigation = useNavigation();
  const { user } = useSession();
  const getRejectReason = useRejectReason();
  const { status, submittedBy } = place;
  if (status === 'approved') {
    return null;
  }
  const ownerAction = {
    label: t('status.openSubmissions'),
    onPress: () => navigation.navigate('MySubmissions', undefined, { pop: true }),
  };
  return (
    <Banner
      tone={STATUS_TONES[status]}
      title={t(`status.${status}.title`)}
      message={getRejectReason(place) || t(`status.${status}.message`)}
      action={user?.id === submittedBy ? ownerAction : undefined}
    />
  );
}
