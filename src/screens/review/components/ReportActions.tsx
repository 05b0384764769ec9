import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideReportMutation, type ReportCase, type ReportDecision } from '../../../api/generatedApi';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { isAlreadyDecided } from '../decisionErrors';
import { useDecisionRequest } from '../hooks/useDecisionRequest';
import { useUpholdConfirmation } from '../hooks/useUpholdConfirmation';
import { ButtonRow } from './ButtonRow';
import { DecidedNotice } from './DecidedNotice';

interface ReportActionsProps {
  report: ReportCase;
  size: 'large' | 'small';
  onDecided?: () => void;
}

export function ReportActions({ report, size, onDecided }: ReportActionsProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const [decideReport] = useDecideReportMutation();
  const confirmUphold = useUpholdConfirmation();
  const { isSending, error, trackDecision } = useDecisionRequest(onDecided);
  const isHidden = report.comment?.hidden;

  function sendDecision(action: ReportDecision['action']): Promise<void> {
    const message = t(action === 'uphold' ? 'report.upheld' : 'report.dismissed');
    return trackDecision(decideReport({ id: report.id, reportDecision: { action } }), message);
  }

  if (report.status === 'closed' || isAlreadyDecided(error)) {
    return <DecidedNotice onNext={onDecided} />;
  }
  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow
        buttons={[
          {
            label: t(isHidden ? 'report.restore' : 'report.dismiss'),
            variant: 'tonal',
            size,
            isDisabled: isSending,
            onPress: () => sendDecision('dismiss'),
          },
          {
            label: t(isHidden ? 'report.keepHidden' : `report.uphold.${report.targetType}`),
            variant: 'destructive',
            size,
            isDisabled: isSending,
            onPress: async () => (await confirmUphold(report.targetType)) && sendDecision('uphold'),
          },
        ]}
      />
    </>
  );
}
