import { useTranslation } from 'react-i18next';
import type { ListedPlace } from '../api/generatedApi';

export function usePlaceName(): (place: ListedPlace) => string {
  const { t } = useTranslation('place');
  return place => (place.locked ? t('locked.title') : place.name);
}
