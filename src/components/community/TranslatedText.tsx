import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Language, TranslatedField } from '../../api/generatedApi';
import { useTranslateTextQuery } from '../../api/translationApi';
import { useLanguage } from '../../hooks/useLanguage';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import { AppText, type AppTextProps } from '../common/AppText';
import { TranslationNote } from './TranslationNote';

export interface TextSource {
  sourceId: string;
  field: TranslatedField;
  text: string;
  lang: Language;
}

interface TranslatedTextProps extends Pick<AppTextProps, 'variant' | 'numberOfLines'> {
  source: TextSource;
}

function ForeignText({ source, ...textProps }: TranslatedTextProps): React.JSX.Element {
  const { sourceId, field, text: original, lang } = source;
  const { t } = useTranslation('comments');
  const targetLang = useLanguage();
  const [isOriginalChosen, setIsOriginalChosen] = useState(false);
  const { data, error } = useCachedQuery(
    `translations/${targetLang}/${field}/${sourceId}`,
    useTranslateTextQuery({ sourceId, field, targetLang, original }),
  );
  const translation = data?.original === original ? data.text : null;
  const isOriginalShown = translation === null || isOriginalChosen;

  function renderNote(): React.JSX.Element {
    if (translation === null) {
      return error ? (
        <TranslationNote icon="information-circle-outline" message={t('translation.failed')} />
      ) : (
        <TranslationNote message={t('translation.loading')} />
      );
    }
    return (
      <TranslationNote
        message={isOriginalChosen ? undefined : t(`translation.from.${lang}`)}
        action={{
          label: t(isOriginalChosen ? 'translation.showTranslation' : 'translation.showOriginal'),
          onPress: () => setIsOriginalChosen(!isOriginalChosen),
        }}
      />
    );
  }

  return (
    <View style={styles.text}>
      <AppText {...textProps} accessibilityLanguage={isOriginalShown ? lang : targetLang}>
        {isOriginalShown ? original : translation}
      </AppText>
      {renderNote()}
    </View>
  );
}

/** A member's text in the viewer's language. The original shows until the translation arrives. */
export function TranslatedText({
  source,
  variant = 'bodyLarge',
  numberOfLines,
}: TranslatedTextProps): React.JSX.Element {
  const textProps = { variant, numberOfLines };
  // The key resets "Show original" when a list recycles the row.
  return source.lang === useLanguage() ? (
    <AppText {...textProps}>{source.text}</AppText>
  ) : (
    <ForeignText key={source.sourceId} source={source} {...textProps} />
  );
}

const styles = StyleSheet.create({ text: { gap: 4 } });
