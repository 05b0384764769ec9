import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { BadgeId } from '../../../api/generatedApi';
import { BadgeArtwork } from '../../../components/achievements/BadgeArtwork';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';

export function EarnedBadges({ badgeIds }: { badgeIds: BadgeId[] }): React.JSX.Element {
  const { t } = useTranslation(['profile', 'achievements']);
  return (
    <Card padding="none" style={styles.card}>
      <SectionHeader title={t('member.badges')} style={styles.header} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {badgeIds.map(badgeId => (
          <View key={badgeId} style={styles.badge}>
            <BadgeArtwork badgeId={badgeId} width={52} />
            <AppText variant="labelSmall">{t(`achievements:badges.${badgeId}.name`)}</AppText>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 16 },
  header: { paddingHorizontal: 16 },
  row: { gap: 12, paddingHorizontal: 16 },
  badge: { minWidth: 64, alignItems: 'center', gap: 6 },
});
