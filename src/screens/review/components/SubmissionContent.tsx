import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubmissionReview } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { useDiscardGuard } from '../../../components/common/useDiscardGuard';
import { getDistanceMeters } from '../../../utils/geo/distance';
import { usePlaceEdits } from '../hooks/usePlaceEdits';
import { ChangeComparison } from './ChangeComparison';
import { DetailLayout } from './DetailLayout';
import { DetailSection } from './DetailSection';
import { MemberRecordCard } from './MemberRecordCard';
import { NearbyPlaces } from './NearbyPlaces';
import { PhotoStrip } from './PhotoStrip';
import { PlaceEditor } from './PlaceEditor';
import { PlaceLink } from './PlaceLink';
import { SubmissionActions } from './SubmissionActions';
import { SubmissionWarnings } from './SubmissionWarnings';

interface SubmissionContentProps {
  review: SubmissionReview;
  onDecided: () => void;
}

export function SubmissionContent({ review, onDecided }: SubmissionContentProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { submission, place, nearbyPlaces, submitter } = review;
  const edits = usePlaceEdits(place);
  const [markedPhotoIds, setMarkedPhotoIds] = useState<string[]>([]);
  const isNewPlace = submission.type === 'place';
  const photos = isNewPlace ? place.photos : submission.photos;
  // The owner can remove a marked photo while the reviewer reads.
  const rejectedPhotoIds = photos.map(photo => photo.id).filter(id => markedPhotoIds.includes(id));
  // The server measured from the submitted position, which the reviewer may have moved.
  const neighbors = nearbyPlaces
    .map(nearby => ({ ...nearby, distanceMeters: getDistanceMeters(edits.editedPlace, nearby) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  useDiscardGuard(edits.hasEdits && submission.status === 'pending');

  function toggleRejection(photoId: string): void {
    setMarkedPhotoIds(ids => (ids.includes(photoId) ? ids.filter(id => id !== photoId) : [...ids, photoId]));
  }

  return (
    <DetailLayout
      footer={
        <SubmissionActions
          review={review}
          approval={{ changes: edits.changes, proOnly: edits.editedPlace.proOnly, rejectedPhotoIds }}
          hasNewVersion={edits.hasNewVersion}
          onDecided={onDecided}
        />
      }
    >
      <PhotoStrip photos={photos} rejectedIds={rejectedPhotoIds} onToggleRejection={toggleRejection} />
      {isNewPlace ? (
        <>
          <SubmissionWarnings facts={edits.editedPlace} nearestPlace={neighbors.at(0)} />
          <PlaceEditor edits={edits} />
        </>
      ) : (
        <Card padding="rows">
          <PlaceLink place={place} />
        </Card>
      )}
      {submission.changes && (
        <>
          <SubmissionWarnings facts={submission.changes} />
          <ChangeComparison facts={place} changes={submission.changes} />
        </>
      )}
      {submission.note ? (
        <Banner tone="neutral" icon="chatbubble-outline" title={t('detail.note')} message={submission.note} />
      ) : null}
      <NearbyPlaces place={edits.editedPlace} nearbyPlaces={neighbors} />
      {submitter && (
        <DetailSection title={t('member.submitter')}>
          <MemberRecordCard member={submitter} />
        </DetailSection>
      )}
    </DetailLayout>
  );
}
