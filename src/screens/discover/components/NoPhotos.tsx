import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignInGate } from '../../../auth/useSignInGate';
import type { ButtonProps } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { useFormatters } from '../../../hooks/useFormatters';
import { RADII_KILOMETERS, type FilterProps } from '../discoverFilter';

export function NoPhotos({ filter, onChange }: FilterProps): React.JSX.Element {
  const { t } = useTranslation('discover');
  const { navigate } = useNavigation();
  const { requireSignIn } = useSignInGate();
  const { formatDistance } = useFormatters();
  const isNearby = filter.scope === 'nearby';
  const radius = formatDistance(filter.radiusKilometers * 1000);

  function getWideningAction(): ButtonProps | undefined {
    const radiusKilometers = RADII_KILOMETERS.find(kilometers => kilometers > filter.radiusKilometers);
    if (isNearby && radiusKilometers) {
      const label = t('empty.widen', { radius: formatDistance(radiusKilometers * 1000) });
      return { label, onPress: () => onChange({ radiusKilometers }) };
    }
    if (isNearby) {
      return { label: t('showEverywhere'), onPress: () => onChange({ scope: 'everywhere' }) };
    }
    return (
      filter.categoryId && {
        label: t('empty.showAllCategories'),
        onPress: () => onChange({ categoryId: undefined }),
      }
    );
  }

  return (
    <EmptyState
      icon="images-outline"
      title={t(`empty.${filter.scope}.${filter.categoryId ? 'categoryTitle' : 'title'}`, { radius })}
      message={t(`empty.${filter.scope}.message`)}
      action={{
        label: t('empty.submit'),
        icon: 'add',
        onPress: () => requireSignIn('submit', () => navigate('SubmitPlace')),
      }}
      secondaryAction={getWideningAction()}
    />
  );
}
