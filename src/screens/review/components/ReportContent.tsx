import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportReview } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useReportReasonText } from '../hooks/useReportReasonText';
import { ConnectionBanner } from './ConnectionBanner';
import { DetailLayout } from './DetailLayout';
import { DetailSection } from './DetailSection';
import { FactsCard } from './FactsCard';
import { MemberRecordCard } from './MemberRecordCard';
import { PhotoStrip } from './PhotoStrip';
import { PlaceLink } from './PlaceLink';
import { ReportActions } from './ReportActions';
import { ReportSummary } from './ReportSummary';

interface ReportContentProps {
  review: ReportReview;
  onDecided: () => void;
}

export function ReportContent({
  review: { report, place, author },
  onDecided,
}: ReportContentProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const getReasonText = useReportReasonText();
  const isFromAuditLog = report.status === 'closed' && report.isHidden;
  const reportedPlace = report.targetType === 'place' ? place : null;

  return (
    <DetailLayout
      footer={
        <ReportActions
          report={report}
          size="large"
          onDecided={isFromAuditLog ? navigation.goBack : onDecided}
        />
      }
    >
      <ConnectionBanner />
      <PhotoStrip photos={report.photo ? [report.photo] : (reportedPlace?.photos ?? [])} />
      <Card>
        <ReportSummary report={report} place={place} author={author} />
      </Card>
      <DetailSection title={t('queue.filters.report')}>
        <Card padding="rows">
          <RowGroup>
            {report.reports.map(({ reason, note, reporter }, index) => (
              <ListRow
                key={index}
                leading={<Avatar user={reporter} size={36} />}
                title={getReasonText(reason)}
                titleVariant="labelLarge"
                subtitle={
                  <>
                    {note ? <AppText selectable>{note}</AppText> : null}
                    <AppText variant="caption" color="foregroundSecondary">
                      {reporter?.displayName ?? t('report.automatic')}
                    </AppText>
                  </>
                }
              />
            ))}
          </RowGroup>
        </Card>
      </DetailSection>
      {place && (
        <DetailSection title={t('report.targets.place')}>
          <Card padding="rows">
            <PlaceLink place={place} />
          </Card>
        </DetailSection>
      )}
      {reportedPlace && (
        <>
          <FactsCard place={reportedPlace} />
          {reportedPlace.status === 'approved' && (
            <Button
              label={t('revision.title')}
              icon="create-outline"
              variant="tonal"
              onPress={() => navigation.navigate('RevisePlace', { placeId: reportedPlace.id })}
            />
          )}
        </>
      )}
      {author && (
        <DetailSection title={t(place ? 'member.author' : 'report.targets.member')}>
          <MemberRecordCard member={author} />
        </DetailSection>
      )}
    </DetailLayout>
  );
}
