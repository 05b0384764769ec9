import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareTextInput } from '../../../components/common/BareTextInput';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { TextLink } from '../../../components/common/TextLink';
import { useStyles, type Theme } from '../../../styles';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps): React.JSX.Element {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Icon name="search-outline" size={20} />
        <BareTextInput
          autoFocus
          autoCorrect={false}
          role="searchbox"
          aria-label={t('label')}
          placeholder={t('label')}
          enterKeyHint="search"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearText')}
            color="foregroundSecondary"
            size={32}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <TextLink
        label={t('common:actions.cancel')}
        color="foreground"
        variant="titleMedium"
        onPress={navigation.goBack}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
    },
    field: {
      minHeight: 52,
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space10,
      paddingLeft: spacing.space16,
      paddingRight: spacing.space8,
      borderWidth: 2,
      borderColor: colors.foreground,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
    input: { flex: 1, alignSelf: 'stretch' },
  });
