import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TextLink } from '../../../components/common/TextLink';

const COLLAPSED_LINE_COUNT = 4;
/** Longer text exceeds `COLLAPSED_LINE_COUNT` on every phone. */
const MAX_UNCOLLAPSED_LENGTH = 260;

interface TextSectionProps {
  title: string;
  text: string | null;
}

export function TextSection({ title, text }: TextSectionProps): React.JSX.Element | null {
  const { t } = useTranslation('placeDetail');
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) {
    return null;
  }
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <AppText
        variant="bodyLarge"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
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
