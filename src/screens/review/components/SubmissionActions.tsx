import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Rejection, SubmissionReview } from '../../../api/generatedApi';
import { Checkbox } from '../../../components/common/Checkbox';
import { FieldError } from '../../../components/common/FieldError';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { isAlreadyDecided } from '../decisionErrors';
import { useSubmissionDecision, type Approval } from '../hooks/useSubmissionDecision';
import { DecidedNotice } from './DecidedNotice';
import { DecisionBanners } from './DecisionBanners';
import { RejectSheet } from './RejectSheet';

interface SubmissionActionsProps {
  review: SubmissionReview;
  approval: Approval;
  hasNewVersion: boolean;
  onDecided: () => void;
}

export function SubmissionActions({
  review,
  approval,
  hasNewVersion,
  onDecided,
}: SubmissionActionsProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { submission, place } = review;
  const { approveSubmission, rejectSubmission, isSending, error } = useSubmissionDecision(review, onDecided);
  // The safety check holds for one version, so new text has to be read again.
  const [checkedVersion, setCheckedVersion] = useState<number | null>(null);
  const [hasTriedApproval, setHasTriedApproval] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPartial, setIsPartial] = useState(false);
  const isChecked = checkedVersion === place.version;
  const rejectedPhotoCount = approval.rejectedPhotoIds.length;
  const photoCount = (submission.type === 'place' ? place : submission).photos.length;

  function openSheet(rejectsSomePhotos: boolean): void {
    setIsPartial(rejectsSomePhotos);
    setIsSheetOpen(true);
  }

  function handleApprove(): void {
    setHasTriedApproval(!isChecked);
    if (!isChecked) {
      return;
    }
    // A submission needs a photo, so rejecting all of them rejects it.
    if (rejectedPhotoCount > 0 && rejectedPhotoCount === photoCount) {
      openSheet(false);
    } else if (rejectedPhotoCount > 0 && submission.type === 'photos') {
      openSheet(true);
    } else {
      approveSubmission(approval);
    }
  }

  function handleReason(rejection: Rejection): Promise<void> {
    setIsSheetOpen(false);
    return isPartial ? approveSubmission(approval, rejection) : rejectSubmission(rejection);
  }

  if (submission.status !== 'pending' || isAlreadyDecided(error)) {
    return <DecidedNotice onNext={onDecided} />;
  }
  return (
    <>
      <DecisionBanners error={error} hasNewVersion={hasNewVersion} />
      <Checkbox
        label={t('detail.safetyCheck')}
        labelVariant="labelLarge"
        isChecked={isChecked}
        onChange={isNowChecked => setCheckedVersion(isNowChecked ? place.version : null)}
        style={styles.check}
      />
      <FieldError message={hasTriedApproval && !isChecked ? t('detail.safetyCheckRequired') : undefined} />
      <ButtonRow
        isDisabled={isSending}
        buttons={[
          {
            label: t('detail.reject'),
            icon: 'close',
            variant: 'destructive',
            onPress: () => openSheet(false),
          },
          {
            label: t('detail.approve'),
            icon: 'checkmark',
            variant: 'success',
            onPress: handleApprove,
          },
        ]}
      />
      <RejectSheet
        isOpen={isSheetOpen}
        submissionType={submission.type}
        rejectedPhotoCount={isPartial ? rejectedPhotoCount : 0}
        onConfirm={handleReason}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  check: { minHeight: 44, marginTop: -6, paddingHorizontal: 4, paddingVertical: 0 },
});
