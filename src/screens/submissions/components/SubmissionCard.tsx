import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Submission } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { StatusTag } from '../../../components/place/StatusTag';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectHasHiddenDuplicate } from '../../../store/hiddenDuplicatesSlice';
import { useAppSelector } from '../../../store/hooks';
import { useStyles, type Theme } from '../../../styles';
import { useSubmissionActions } from '../hooks/useSubmissionActions';
import { CardSummary } from './CardSummary';
import { RejectionNote } from './RejectionNote';
import { StatusBadge } from './StatusBadge';
import { ThumbnailStrip } from './ThumbnailStrip';

interface SubmissionCardProps {
  submission: Submission;
  isHighlighted: boolean;
}

export function SubmissionCard({ submission, isHighlighted }: SubmissionCardProps): React.JSX.Element {
  const { t } = useTranslation(['submissions', 'place']);
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { type, status, photos, xp, reviewedAt, createdAt } = submission;
  const place = 'name' in submission.place ? submission.place : undefined;
  const title = place?.name ?? t('place:locked.title');
  const cover = photos.at(0) ?? place?.cover;
  const actions = useSubmissionActions(submission, title);
  const hasHiddenDuplicate = useAppSelector(
    state => type === 'place' && selectHasHiddenDuplicate(state, submission.place),
  );

  const photoCount = type === 'place' ? place?.photoCount : photos.length;
  const content =
    type !== 'update' && photoCount ? t(`content.${type}`, { count: photoCount }) : t(`types.${type}`);
  const details =
    reviewedAt && status !== 'pending'
      ? t('details.reviewed', { content, date: formatDate(reviewedAt) })
      : t('details.sent', { content, date: formatDate(createdAt) });
  const hasMixedDecisions = status === 'approved' && photos.some(photo => photo.status !== 'approved');

  return (
    <Card padding="compact" style={[styles.card, isHighlighted && styles.highlighted]}>
      <CardSummary
        title={title}
        details={details}
        categoryId={place?.categoryId}
        coverUri={cover?.thumbnailUrl}
        blurhash={cover?.blurhash}
        onPress={
          place?.status === 'approved'
            ? () => navigation.navigate('PlaceDetail', { placeId: place.id })
            : undefined
        }
      >
        <StatusTag status={status} label={xp > 0 ? t('approvedWithXp', { xp }) : undefined} />
      </CardSummary>
      {hasMixedDecisions && (
        <ThumbnailStrip
          thumbnails={photos.map((photo, index) => ({
            key: photo.id,
            uri: photo.thumbnailUrl,
            label: t(photo.status === 'approved' ? 'photoStatus.approved' : 'photoStatus.rejected', {
              position: index + 1,
            }),
            isDimmed: photo.status !== 'approved',
            badge: <StatusBadge isSuccess={photo.status === 'approved'} />,
          }))}
        />
      )}
      {status !== 'pending' && <RejectionNote submission={submission} />}
      {status === 'pending' && hasHiddenDuplicate && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={t('hiddenDuplicate.title')}
          message={t('hiddenDuplicate.message')}
        />
      )}
      <ButtonRow size="small" buttons={actions} />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ card: { gap: 10 }, highlighted: { borderWidth: 2, borderColor: colors.accent } });
