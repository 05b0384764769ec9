import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextLink } from '../../../components/common/TextLink';
import { TranslatedText, type TextSource } from '../../../components/community/TranslatedText';

const COLLAPSED_LINE_COUNT = 4;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` on every phone. */
const MAX_UNCOLLAPSED_LENGTH = 260;

interface TextSectionProps {
  title: string;
  source: TextSource;
}

export function TextSection({ title, source }: TextSectionProps): React.JSX.Element | null {
  const { t } = useTranslation('placeDetail');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!source.text) {
    return null;
  }
  const isCollapsible = source.text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <TranslatedText
        source={source}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsible && (
        <TextLink
          label={t(isExpanded ? 'readLess' : 'readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, toggle: { alignSelf: 'flex-start' } });
