import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ProgressBar } from '../../components/common/ProgressBar';
import type { SessionUser } from '../../store/sessionSlice';
import { getLevelProgress } from '../../utils/getLevelProgress';

export function MemberHeader({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const { xp, nextLevelXp } = user;
  return (
    <View style={styles.header}>
      <Avatar user={user} size={64} />
      <AppText role="heading" variant="headlineMedium" style={styles.name}>
        {user.displayName}
      </AppText>
      <View style={styles.level}>
        <AppText variant="caption">{t('drawer.level', { level: user.level })}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {t('drawer.xp', { xp, nextLevelXp })}
        </AppText>
      </View>
      <ProgressBar progress={getLevelProgress(user)} label={t('drawer.levelProgress')} height={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  name: { marginTop: 6 },
  level: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
