import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { useStyles, type Theme } from '../../../styles';
import { useInviteLink } from '../hooks/useInviteLink';

export function InviteCard({ inviteCode }: { inviteCode: string }): React.JSX.Element {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  const { url, shareInviteLink } = useInviteLink(inviteCode);
  return (
    <Card>
      <AppText role="heading" variant="titleMedium">
        {t('invite.title')}
      </AppText>
      <AppText color="foregroundSecondary">{t('invite.message')}</AppText>
      <View style={styles.row}>
        <View style={styles.link}>
          <AppText variant="labelLarge" selectable numberOfLines={1} ellipsizeMode="middle">
            {url.replace(/^https?:\/\//, '')}
          </AppText>
        </View>
        <IconButton
          icon="share-outline"
          label={t('invite.share')}
          variant="tonal"
          onPress={shareInviteLink}
        />
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8, marginTop: spacing.space12 },
    link: { flex: 1, padding: 13, borderRadius: radii.radius16, backgroundColor: colors.screenBackground },
  });
