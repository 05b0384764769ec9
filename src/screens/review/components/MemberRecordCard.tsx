import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetSuspensionMutation, type MemberRecord } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { ListRow } from '../../../components/common/ListRow';
import { Tag } from '../../../components/common/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, type Theme } from '../../../styles';
import { ModerationSheet } from './ModerationSheet';

export function MemberRecordCard({ member }: { member: MemberRecord }): React.JSX.Element {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [setSuspension, { isLoading, error }] = useSetSuspensionMutation();
  const { id, isSuspended } = member;
  const counts = [
    { label: t('member.approved'), count: member.approvedCount },
    { label: t('member.rejected'), count: member.rejectedCount },
    { label: t('member.reported'), count: member.reportCount },
  ];

  return (
    <Card padding="rows" style={styles.card}>
      <ListRow
        leading={<Avatar user={member} size={44} />}
        title={member.displayName}
        titleVariant="titleMedium"
        subtitle={t('member.since', { date: formatDate(member.createdAt) })}
        trailing={isSuspended && <Tag tone="error" label={t('member.suspended')} />}
        onPress={() => navigation.navigate('MemberProfile', { userId: id })}
      />
      <View style={styles.counts}>
        {counts.map(({ label, count }) => (
          <View key={label} accessible style={styles.count}>
            <AppText variant="titleLarge">{formatNumber(count)}</AppText>
            <AppText variant="caption" color="foregroundSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <ErrorBanner error={error} />
      <Button
        label={t(isSuspended ? 'member.reinstate' : 'report.uphold.member')}
        icon={isSuspended ? 'person-add-outline' : 'ban-outline'}
        variant="tonal"
        size="small"
        isLoading={isLoading}
        onPress={() =>
          isSuspended ? setSuspension({ id, suspension: { isSuspended: false } }) : setIsSheetOpen(true)
        }
      />
      <ModerationSheet
        isOpen={isSheetOpen}
        targetType="member"
        onConfirm={({ note }) => setSuspension({ id, suspension: { isSuspended: true, note } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.space8, paddingBottom: spacing.space16 },
    counts: {
      flexDirection: 'row',
      padding: spacing.space10,
      borderRadius: radii.radius16,
      backgroundColor: colors.screenBackground,
    },
    count: { flex: 1, alignItems: 'center' },
  });
