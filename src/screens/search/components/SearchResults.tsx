import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { useProGate } from '../../../auth/useProGate';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { ListedPlaceRow } from '../../../components/place/ListedPlaceRow';
import { LockedPlaceRow } from '../../../components/place/LockedPlaceRow';
import type { SearchResult } from '../../../hooks/usePlaceSearch';
import { splitMatches } from '../splitMatches';

interface SearchResultsProps extends SearchResult {
  onPlacePress: (place: PlaceSummary) => void;
}

/** The Pro row gives no count of locked matches, because counts would let one spell out their names. */
export function SearchResults({ text, places, onPlacePress }: SearchResultsProps): React.JSX.Element {
  const { t } = useTranslation('search');
  const { hasFullAccess } = useSession();
  const { requirePro } = useProGate();
  const hasMatches = places.length > 0;
  const hasProRow = !hasFullAccess;
  const limit = limits.SearchResults.items.maxItems;
  const countTitle =
    places.length === limit ? t('bestMatches', { limit }) : t('resultCount', { count: places.length });
  const title = hasMatches ? countTitle : t('empty.title', { text });
  useAnnouncement(title);

  return (
    <View style={styles.section}>
      {hasMatches ? (
        <SectionHeader variant="overline" title={title} style={styles.header} />
      ) : (
        <EmptyState icon="search-outline" title={title} message={t('empty.message')} style={styles.empty} />
      )}
      {(hasMatches || hasProRow) && (
        <Card padding="rows">
          <RowGroup>
            {places.map(place => (
              <ListedPlaceRow
                key={place.id}
                place={place}
                titleVariant="bodyLarge"
                name={splitMatches(place.name, text).map((part, index) => (
                  <AppText key={index} variant={part.isMatch ? 'titleMedium' : 'bodyLarge'}>
                    {part.text}
                  </AppText>
                ))}
                onPress={() => onPlacePress(place)}
              />
            ))}
            {hasProRow && (
              <LockedPlaceRow
                title={t('pro.title')}
                subtitle={t('pro.message')}
                onPress={() => requirePro('general')}
              />
            )}
          </RowGroup>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { paddingHorizontal: 4 },
  empty: { paddingTop: 16, paddingBottom: 0 },
});
