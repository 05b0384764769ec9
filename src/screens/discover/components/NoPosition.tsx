import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';

interface NoPositionProps {
  onShowEverywhere: () => void;
}

/** Near me without a position: before the permission prompt, while locating, and without a fix. */
export function NoPosition({ onShowEverywhere }: NoPositionProps): React.JSX.Element {
  const { t } = useTranslation('discover');
  const { status, requestLocation } = useDeviceLocation();
  const state = status === 'undetermined' || status === 'noFix' ? status : 'locating';
  return (
    <EmptyState
      icon={state === 'noFix' ? 'locate-outline' : 'navigate-outline'}
      tone={state === 'noFix' ? 'warning' : 'accent'}
      title={t(`location.${state}.title`)}
      message={t(`location.${state}.message`)}
      action={{
        label: t(state === 'undetermined' ? 'location.allow' : 'location.retry'),
        variant: state === 'noFix' ? 'inverse' : 'primary',
        isLoading: state === 'locating',
        onPress: requestLocation,
      }}
      secondaryAction={{ label: t('showEverywhere'), onPress: onShowEverywhere }}
    />
  );
}
