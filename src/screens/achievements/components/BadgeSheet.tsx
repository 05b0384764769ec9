import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Badge } from '../../../api/generatedApi';
import { BadgeArtwork } from '../../../components/achievements/BadgeArtwork';
import { AppText } from '../../../components/common/AppText';
import { Sheet } from '../../../components/common/Sheet';
import { Tag } from '../../../components/common/Tag';
import { useFormatters } from '../../../hooks/useFormatters';
import { FractionBar } from './FractionBar';

export function BadgeSheet({ badge, onClose }: { badge: Badge; onClose: () => void }): React.JSX.Element {
  const { t } = useTranslation('achievements');
  const { formatDate } = useFormatters();
  const { id, earnedAt, progress, target } = badge;
  const name = t(`badges.${id}.name`);
  return (
    <Sheet title={name} onClose={onClose} contentStyle={styles.content}>
      <BadgeArtwork badgeId={id} isEarned={earnedAt !== null} width={108} />
      <AppText variant="bodyLarge" isCentered>
        {t(`badges.${id}.description`)}
      </AppText>
      {earnedAt ? (
        <View>
          <Tag
            tone="success"
            icon="checkmark-circle-outline"
            label={t('badgeList.earnedOn', { date: formatDate(earnedAt) })}
          />
        </View>
      ) : (
        <FractionBar value={progress} total={target} label={name} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
