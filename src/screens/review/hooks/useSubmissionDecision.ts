import { useTranslation } from 'react-i18next';
import {
  useApprovePlaceMutation,
  useApproveUpdateMutation,
  useDecidePhotosMutation,
  useRejectPlaceMutation,
  useRejectUpdateMutation,
  type PlaceChanges,
  type Rejection,
  type SubmissionReview,
} from '../../../api/generatedApi';
import { useDecisionRequest, type DecisionRequest } from './useDecisionRequest';

export interface Approval {
  changes: PlaceChanges;
  proOnly: boolean;
  rejectedPhotoIds: string[];
}

interface SubmissionDecision extends Omit<DecisionRequest, 'trackDecision'> {
  /** `photoRejection` explains the rejected photos of a photo set. */
  approveSubmission: (approval: Approval, photoRejection?: Rejection) => Promise<void>;
  rejectSubmission: (rejection: Rejection) => Promise<void>;
}

export function useSubmissionDecision(
  { submission, place }: SubmissionReview,
  onDecided: () => void,
): SubmissionDecision {
  const { t } = useTranslation('review');
  const [approvePlace] = useApprovePlaceMutation();
  const [rejectPlace] = useRejectPlaceMutation();
  const [decidePhotos] = useDecidePhotosMutation();
  const [approveUpdate] = useApproveUpdateMutation();
  const [rejectUpdate] = useRejectUpdateMutation();
  const { trackDecision, ...request } = useDecisionRequest(onDecided);
  const { id, type, photos } = submission;
  const { name, version } = place;

  function sendApproval(approval: Approval, photoRejection?: Rejection): Promise<{ error?: unknown }> {
    switch (type) {
      case 'place':
        return approvePlace({ id, placeApproval: { version, ...approval } });
      case 'photos':
        return decidePhotos({
          id,
          photoDecision: { rejectedPhotoIds: approval.rejectedPhotoIds, ...photoRejection },
        });
      case 'update':
        return approveUpdate({ id, updateApproval: { version } });
    }
  }

  function sendRejection(rejection: Rejection): Promise<{ error?: unknown }> {
    switch (type) {
      case 'place':
        return rejectPlace({ id, placeRejection: { version, ...rejection } });
      case 'photos':
        return decidePhotos({
          id,
          photoDecision: { rejectedPhotoIds: photos.map(photo => photo.id), ...rejection },
        });
      case 'update':
        return rejectUpdate({ id, rejection });
    }
  }

  return {
    ...request,
    approveSubmission: (approval, photoRejection) =>
      trackDecision(
        sendApproval(approval, photoRejection),
        t('detail.approved', { name: approval.changes.name ?? name }),
      ),
    rejectSubmission: rejection => trackDecision(sendRejection(rejection), t('detail.rejected', { name })),
  };
}
