import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePlaceMutation, useRevisePlaceMutation, type Place } from '../../../api/generatedApi';
import { useGuardedClose } from '../../../components/common/useGuardedClose';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { useDecisionRequest } from '../hooks/useDecisionRequest';
import { usePlaceEdits } from '../hooks/usePlaceEdits';
import { DecisionBanners } from './DecisionBanners';
import { DetailLayout } from './DetailLayout';
import { ModerationSheet } from './ModerationSheet';
import { PhotoStrip } from './PhotoStrip';
import { PlaceEditor } from './PlaceEditor';
import { SubmissionWarnings } from './SubmissionWarnings';

export function RevisionForm({ place }: { place: Place }): React.JSX.Element {
  const { t } = useTranslation('review');
  const edits = usePlaceEdits(place);
  const closeScreen = useGuardedClose(edits.hasEdits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [revisePlace] = useRevisePlaceMutation();
  const [removePlace] = useRemovePlaceMutation();
  const { isSending, error, trackDecision } = useDecisionRequest(closeScreen);
  const { id, version } = place;

  function saveRevision(): Promise<void> {
    const placeRevision = { version, changes: edits.changes, proOnly: edits.editedPlace.proOnly };
    return trackDecision(revisePlace({ id, placeRevision }), t('revision.saved'));
  }

  return (
    <DetailLayout
      footer={
        <>
          <DecisionBanners error={error} hasNewVersion={edits.hasNewVersion} />
          <ButtonRow
            isDisabled={isSending}
            buttons={[
              {
                label: t('report.uphold.place'),
                variant: 'destructive',
                onPress: () => setIsSheetOpen(true),
              },
              {
                label: t('revision.save'),
                variant: 'primary',
                isDisabled: !edits.hasEdits,
                onPress: saveRevision,
              },
            ]}
          />
        </>
      }
    >
      <PhotoStrip photos={place.photos} />
      <SubmissionWarnings facts={edits.editedPlace} />
      <PlaceEditor edits={edits} />
      <ModerationSheet
        isOpen={isSheetOpen}
        targetType="place"
        onConfirm={removal => trackDecision(removePlace({ id, removal }), t('revision.removed'))}
        onClose={() => setIsSheetOpen(false)}
      />
    </DetailLayout>
  );
}
