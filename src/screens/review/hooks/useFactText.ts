import { useTranslation } from 'react-i18next';
import type { FactName, Facts } from '../../../components/form/updateForm';

/** Returns a function that gives one fact of a place as text. */
export function useFactText(): (facts: Facts, name: FactName) => string {
  const { t } = useTranslation(['review', 'place']);
  return (facts, name) => {
    switch (name) {
      case 'categoryId':
        return t(`place:categories.${facts.categoryId}`);
      case 'condition':
        return t(`place:conditions.${facts.condition}`);
      default:
        return String(facts[name] || t('facts.empty'));
    }
  };
}
