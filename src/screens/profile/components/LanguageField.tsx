import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/common/Field';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useStyles, type Theme } from '../../../styles';

/** The language sheet applies a choice at once, so this is not a value of the form. */
export function LanguageField(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const language = useLanguage();
  return (
    <Field label={t('settings.language')}>
      <ListRow
        title={LANGUAGE_NAMES[language]}
        trailing={<Icon name="chevron-down" size={16} color="foregroundSecondary" />}
        hasChevron={false}
        onPress={() => navigation.navigate('Language')}
        style={styles.frame}
      />
    </Field>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      paddingHorizontal: spacing.space16,
      borderWidth: 1,
      borderRadius: radii.radius16,
      borderColor: colors.outline,
    },
  });
