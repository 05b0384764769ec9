import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { DrawerRow } from './DrawerRow';

/** Members find these in their profile. */
export function VisitorSettings(): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <>
      <DrawerRow
        icon="language-outline"
        title={t('drawer.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <DrawerRow
        icon="document-text-outline"
        title={t('drawer.legal')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </>
  );
}
