import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMarkBadgesSeenMutation } from '../../api/generatedApi';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { useAnnouncement } from '../../components/common/useAnnouncement';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useStyles, type Theme } from '../../styles';
import { BadgeBurst } from './components/BadgeBurst';

export function BadgeCelebrationScreen({
  navigation,
  route,
}: RootScreenProps<'BadgeCelebration'>): React.JSX.Element {
  const { t } = useTranslation(['achievements', 'common']);
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const [markBadgesSeen] = useMarkBadgesSeenMutation();
  const { badgeIds } = route.params;
  const [index, setIndex] = useState(0);
  const badgeId = badgeIds[index];
  const name = t(`badges.${badgeId}.name`);
  const hasNext = index < badgeIds.length - 1;

  useAnnouncement(name);
  useEffect(() => haptics.triggerHaptic('notificationSuccess'), [haptics, badgeId]);
  // If this request fails, the celebration repeats at the next launch.
  useEffect(() => {
    markBadgesSeen({ seenBadges: { badgeIds } });
  }, [markBadgesSeen, badgeIds]);

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.backdrop} contentContainerStyle={styles.content}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('celebration.overline')}
        onAccessibilityEscape={navigation.goBack}
        style={styles.card}
      >
        <BadgeBurst key={badgeId} badgeId={badgeId} />
        <AppText variant="overline" color="accent" isCentered>
          {t('celebration.overline')}
        </AppText>
        <AppText role="heading" variant="headlineLarge" isCentered>
          {name}
        </AppText>
        <AppText variant="bodyLarge" color="foregroundSecondary" isCentered>
          {t(`badges.${badgeId}.description`)}
        </AppText>
        <View style={styles.actions}>
          {hasNext && <Button label={t('celebration.next')} onPress={() => setIndex(index + 1)} />}
          <Button
            label={t('common:actions.done')}
            variant={hasNext ? 'text' : 'primary'}
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.modalBackdrop },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.space24,
      paddingVertical: 64,
    },
    card: {
      ...shadows.shadowHigh,
      width: '100%',
      maxWidth: 320,
      gap: spacing.space6,
      padding: spacing.space24,
      borderRadius: radii.radius32,
      borderTopLeftRadius: 160,
      borderTopRightRadius: 160,
      backgroundColor: colors.cardBackground,
    },
    actions: { gap: spacing.space4, marginTop: spacing.space16 },
  });
