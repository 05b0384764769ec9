import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radio } from '../../components/common/Radio';
import { RouteSheet } from '../../components/common/RouteSheet';
import { RowGroup } from '../../components/common/RowGroup';
import { useLanguage } from '../../hooks/useLanguage';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { languageChosen } from '../../store/settingsSlice';

export function LanguageScreen({ navigation }: RootScreenProps<'Language'>): React.JSX.Element {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const selectedLanguage = useLanguage();

  function chooseLanguage(language: Language): void {
    dispatch(languageChosen(language));
    navigation.goBack();
  }

  return (
    <RouteSheet title={t('language.title')} subtitle={t('language.message')}>
      <View role="radiogroup" aria-label={t('language.title')}>
        <RowGroup>
          {LANGUAGES.map(language => (
            <Radio
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onSelect={() => chooseLanguage(language)}
            />
          ))}
        </RowGroup>
      </View>
    </RouteSheet>
  );
}
