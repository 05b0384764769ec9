import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { useIsLargeText } from '../../../styles';
import { HighlightedText } from './HighlightedText';

interface FactRowProps {
  label: string;
  value: string;
  icon?: ReactNode;
  /** Puts the value below the label. */
  isParagraph?: boolean;
  isEdited?: boolean;
  onEdit?: () => void;
}

export function FactRow({
  label,
  value,
  icon,
  isParagraph,
  isEdited,
  onEdit,
}: FactRowProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const isLargeText = useIsLargeText();
  const isStacked = isParagraph || isLargeText;
  const content = (
    <>
      <View style={styles.line}>
        <AppText color="foregroundSecondary" style={[styles.label, !isStacked && styles.inlineLabel]}>
          {label}
        </AppText>
        <View style={styles.value}>
          {icon}
          {!isStacked && <HighlightedText text={value} variant="labelLarge" style={styles.text} />}
        </View>
        {isEdited && <Tag tone="accent" label={t('facts.edited')} />}
        {onEdit && <Icon name="create-outline" size={18} color="accent" />}
      </View>
      {isStacked && <HighlightedText text={value} />}
    </>
  );
  if (!onEdit) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale aria-label={t('facts.editLabel', { label, value })} onPress={onEdit} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, justifyContent: 'center', gap: 6, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { minWidth: 88, flexShrink: 1 },
  inlineLabel: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
