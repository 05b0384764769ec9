import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideReportMutation, type ReportCase, type ReportDecision } from '../../../api/generatedApi';
import type { ButtonProps } from '../../../components/common/Button';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { isAlreadyDecided } from '../decisionErrors';
import { useDecisionRequest } from '../hooks/useDecisionRequest';
import { DecidedNotice } from './DecidedNotice';
import { ModerationSheet } from './ModerationSheet';

const SUCCESS_MESSAGE_KEYS = {
  dismiss: 'report.dismissed',
  uphold: 'report.hidden',
  restore: 'report.restored',
  remove: 'report.removed',
} as const;

interface ReportActionsProps {
  report: ReportCase;
  /** Only the `large` actions of the detail screen offer a removal, which cannot be undone. */
  size: 'large' | 'small';
  onDecided?: () => void;
}

export function ReportActions({ report, size, onDecided }: ReportActionsProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const [decideReport] = useDecideReportMutation();
  const { isSending, error, trackDecision } = useDecisionRequest(onDecided);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, targetType, isHidden, status } = report;
  const isMember = targetType === 'member';

  function sendDecision(reportDecision: ReportDecision): Promise<void> {
    const { action } = reportDecision;
    const message = t(isMember && action === 'uphold' ? 'report.upheld' : SUCCESS_MESSAGE_KEYS[action]);
    return trackDecision(decideReport({ id, reportDecision }), message);
  }

  if ((status === 'closed' && !isHidden) || isAlreadyDecided(error)) {
    return <DecidedNotice onNext={onDecided} />;
  }

  const buttons: ButtonProps[] = [
    {
      label: t(isHidden ? 'report.restore' : 'report.dismiss'),
      onPress: () => sendDecision({ action: isHidden ? 'restore' : 'dismiss' }),
    },
  ];
  if (status === 'open' && !isMember) {
    buttons.push({
      label: t(isHidden ? 'report.keepHidden' : `report.hide.${targetType}`),
      variant: 'destructive',
      onPress: () => sendDecision({ action: 'uphold' }),
    });
  }
  if (isMember || (targetType !== 'comment' && size === 'large')) {
    buttons.push({
      label: t(`report.uphold.${targetType}`),
      variant: buttons.length === 1 ? 'destructive' : 'text',
      onPress: () => setIsSheetOpen(true),
    });
  }

  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow buttons={buttons} size={size} isDisabled={isSending} />
      {targetType !== 'comment' && (
        <ModerationSheet
          isOpen={isSheetOpen}
          targetType={targetType}
          onConfirm={({ note }) => sendDecision({ action: isMember ? 'uphold' : 'remove', note })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
