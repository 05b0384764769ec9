import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../api/generatedApi';
import { CommentsSection } from './CommentsSection';
import { ConditionHistory } from './ConditionHistory';
import { LocationSection } from './LocationSection';
import { PlaceCredit } from './PlaceCredit';
import { PlaceHero } from './PlaceHero';
import { PlaceOverview } from './PlaceOverview';
import { PlacePanel } from './PlacePanel';
import { RatingCard } from './RatingCard';
import { TextSection } from './TextSection';
import { YearGallery } from './YearGallery';

interface PlaceSectionsProps {
  place: Place;
  savedAt: number | null;
}

// Memoised so that the header's change during a scroll does not render the sections again.
export const PlaceSections = memo(({ place, savedAt }: PlaceSectionsProps): React.JSX.Element => {
  const { t } = useTranslation('placeDetail');
  const { id: sourceId, description, descriptionLang, history, historyLang } = place;
  return (
    <>
      <PlaceHero place={place} />
      <PlacePanel>
        <PlaceOverview place={place} savedAt={savedAt} />
        <TextSection
          title={t('about')}
          source={{ sourceId, field: 'description', text: description, lang: descriptionLang }}
        />
        <TextSection
          title={t('history')}
          source={{ sourceId, field: 'history', text: history ?? '', lang: historyLang ?? descriptionLang }}
        />
        <YearGallery place={place} />
        {place.status === 'approved' && (
          <>
            <RatingCard place={place} />
            <CommentsSection place={place} />
            <ConditionHistory place={place} />
          </>
        )}
        <LocationSection place={place} />
        <PlaceCredit place={place} />
      </PlacePanel>
    </>
  );
});
