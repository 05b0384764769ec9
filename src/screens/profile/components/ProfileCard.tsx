import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberProfile } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { useStyles, type Theme } from '../../../styles';

interface ProfileCardProps {
  member: Pick<MemberProfile, 'id' | 'displayName' | 'avatarUrl' | 'level' | 'createdAt'>;
  /** Shown opposite the avatar. */
  action?: ReactNode;
  children?: ReactNode;
}

export function ProfileCard({ member, action, children }: ProfileCardProps): React.JSX.Element {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.topRow}>
        <View style={styles.avatarRing}>
          <Avatar user={member} size={80} />
        </View>
        {action}
      </View>
      <View>
        <AppText role="heading" variant="headlineMedium">
          {member.displayName}
        </AppText>
        <AppText color="foregroundSecondary">
          {t('card.summary', { level: member.level, year: new Date(member.createdAt).getFullYear() })}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.space8 },
    topRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: spacing.space8,
    },
    avatarRing: {
      marginTop: -52,
      padding: spacing.space4,
      borderRadius: 44,
      backgroundColor: colors.cardBackground,
    },
  });
