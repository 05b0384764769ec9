import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Submission } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { useRejectReason } from '../../../hooks/useRejectReason';
import { type Theme, useStyles } from '../../../styles';

export function RejectionNote({ submission }: { submission: Submission }): React.JSX.Element | null {
  const { t } = useTranslation('submissions');
  const styles = useStyles(createStyles);
  const reason = useRejectReason()(submission);
  const { reviewer } = submission;
  if (!reason) {
    return null;
  }
  return (
    <View style={styles.note}>
      {reviewer && (
        <View style={styles.reviewer}>
          <Avatar user={reviewer} size={22} />
          <AppText variant="caption" color="foregroundSecondary" style={styles.name}>
            {t('reviewer', { name: reviewer.displayName })}
          </AppText>
        </View>
      )}
      <AppText>{reason}</AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    note: {
      gap: spacing.space4,
      padding: spacing.space12,
      borderRadius: radii.radius16,
      backgroundColor: colors.screenBackground,
    },
    reviewer: { flexDirection: 'row', alignItems: 'center', gap: spacing.space6 },
    name: { flex: 1 },
  });
