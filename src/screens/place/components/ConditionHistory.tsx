import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { ConditionIcon } from '../../../components/place/ConditionIcon';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';
import { TimelineRow } from './TimelineRow';

interface ConditionHistoryProps {
  place: Place;
}

export function ConditionHistory({
  place: { id, conditionHistory },
}: ConditionHistoryProps): React.JSX.Element {
  const { t } = useTranslation(['placeDetail', 'place']);
  const { formatDate } = useFormatters();
  const { openSuggestUpdate } = usePlaceNavigation(id);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('condition.title')} />
      <View>
        {conditionHistory.map(({ condition, recordedAt }, index) => (
          <TimelineRow
            key={recordedAt + condition}
            isFirst={index === 0}
            isLast={index === conditionHistory.length - 1}
          >
            <View accessible style={styles.record}>
              <ConditionIcon condition={condition} />
              <AppText variant="titleMedium" style={styles.condition}>
                {t(`place:conditions.${condition}`)}
              </AppText>
              <AppText color="foregroundSecondary">{formatDate(recordedAt)}</AppText>
            </View>
          </TimelineRow>
        ))}
      </View>
      <Button
        label={t('actions.suggestUpdate')}
        icon="create-outline"
        variant="tonal"
        size="small"
        onPress={openSuggestUpdate}
        style={styles.suggest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  record: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  condition: { flexGrow: 1 },
  suggest: { alignSelf: 'flex-start', marginTop: 4 },
});
