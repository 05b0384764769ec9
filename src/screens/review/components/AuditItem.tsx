import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuditAction, AuditEntry } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Tag } from '../../../components/common/Tag';
import { StatusTag } from '../../../components/place/StatusTag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRejectReason } from '../../../hooks/useRejectReason';
import type { Tone } from '../../../styles';

const ACTION_TONES: Record<AuditAction, Tone> = {
  approvePlace: 'success',
  rejectPlace: 'warning',
  revisePlace: 'info',
  removePlace: 'error',
  decidePhotos: 'info',
  approveUpdate: 'success',
  rejectUpdate: 'warning',
  dismissReport: 'neutral',
  upholdReport: 'error',
  restoreContent: 'success',
  removeContent: 'error',
  suspendMember: 'error',
  reinstateMember: 'success',
};

function readText(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

export function AuditItem({
  entry,
  onPress,
}: {
  entry: AuditEntry;
  onPress?: () => void;
}): React.JSX.Element {
  const { t } = useTranslation('review');
  const { formatRelativeTime } = useFormatters();
  const getRejectReason = useRejectReason();
  const { action, details, reviewer } = entry;
  const reason = getRejectReason({
    rejectReason: readText(details.reason),
    rejectNote: readText(details.note),
  });

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Tag tone={ACTION_TONES[action]} label={t(`audit.actions.${action}`)} />
        <AppText variant="caption" color="foregroundSecondary">
          {t('byline', {
            author: reviewer?.displayName ?? t('audit.deletedAccount'),
            detail: formatRelativeTime(entry.createdAt),
          })}
        </AppText>
      </View>
      <AppText variant="titleMedium">
        {entry.member?.displayName ?? entry.placeName ?? t('audit.deletedAccount')}
      </AppText>
      {reason !== '' && <AppText color="foregroundSecondary">{reason}</AppText>}
      {entry.isHidden && entry.reportCaseId !== null && <StatusTag status="hidden" style={styles.status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  status: { alignSelf: 'flex-start' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
