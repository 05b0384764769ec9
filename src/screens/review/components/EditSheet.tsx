import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useDiscardConfirmation } from '../../../components/common/useDiscardConfirmation';

interface EditSheetProps {
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function EditSheet({ isDirty, onSave, onClose, children }: EditSheetProps): React.JSX.Element {
  const { t } = useTranslation(['review', 'common']);
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      title={t('facts.editTitle')}
      canDragToClose={!isDirty}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Button label={t('common:actions.done')} onPress={isDirty ? onSave : onClose} />}
    >
      {children}
    </Sheet>
  );
}
