import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareTextInput } from '../../../components/common/BareTextInput';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { TextLink } from '../../../components/common/TextLink';
import { useIsNarrowWindow, useStyles, type Theme } from '../../../styles';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps): React.JSX.Element {
  const { t } = useTranslation(['search', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        {isNarrowWindow ? (
          <IconButton
            icon="chevron-back"
            label={t('common:actions.back')}
            size={32}
            onPress={navigation.goBack}
            style={styles.back}
          />
        ) : (
          <Icon name="search-outline" size={20} />
        )}
        <BareTextInput
          autoFocus
          autoCorrect={false}
          role="searchbox"
          aria-label={t('label')}
          placeholder={t('label')}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.4}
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
      {!isNarrowWindow && (
        <TextLink
          label={t('common:actions.cancel')}
          color="foreground"
          variant="titleMedium"
          onPress={navigation.goBack}
        />
      )}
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
    back: { marginHorizontal: -spacing.space6 },
    input: { flex: 1, alignSelf: 'stretch' },
  });
