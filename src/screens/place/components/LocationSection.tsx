import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Switch } from '../../../components/common/Switch';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStyles, type Theme } from '../../../styles';
import { formatCoordinates } from '../../../utils/geo/coordinates';
import { getCountryName } from '../../../utils/getCountryName';
import { useLocationActions } from '../hooks/useLocationActions';
import { usePlaceMark } from '../hooks/usePlaceMark';
import { useShowMap } from '../hooks/useShowMap';
import { FailedWriteBanner } from './FailedWriteBanner';

interface LocationSectionProps {
  place: Place;
}

export function LocationSection({ place }: LocationSectionProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const styles = useStyles(createStyles);
  const countryName = getCountryName(place.countryCode, useLanguage());
  const { copyCoordinates, openInMaps } = useLocationActions(place);
  const { isMarked: isVisited, queueEntry, toggleMark } = usePlaceMark(place, 'visited');
  const showMap = useShowMap();
  const isApproved = place.status === 'approved';

  return (
    <View style={styles.section}>
      <SectionHeader title={t('location.title')} />
      <View style={styles.rows}>
        <RowGroup>
          {isApproved && (
            <ListRow
              icon="map-outline"
              title={t('location.showOnMap')}
              subtitle={countryName}
              onPress={() => showMap({ lat: place.lat, lng: place.lng, placeId: place.id })}
            />
          )}
          <ListRow
            icon="copy-outline"
            title={t('location.copy')}
            subtitle={formatCoordinates(place)}
            hasChevron={false}
            onPress={copyCoordinates}
          />
          <ListRow icon="navigate-outline" title={t('location.openInMaps')} onPress={openInMaps} />
          {isApproved && (
            <Switch
              label={t('marks.visited')}
              description={t('marks.visitedHint')}
              leading={<Icon name="eye-outline" size={22} />}
              isOn={isVisited}
              onChange={() => toggleMark()}
            />
          )}
        </RowGroup>
      </View>
      <FailedWriteBanner title={t('writeFailed.mark')} entry={queueEntry} />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.space12 },
    rows: {
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space2,
      borderWidth: 1,
      borderRadius: radii.radius20,
      borderColor: colors.separator,
    },
  });
