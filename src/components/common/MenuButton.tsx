import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton, type IconButtonVariant } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: readonly SheetAction[];
  variant: IconButtonVariant;
}

/** A "More options" button with the sheet that it opens. */
export function MenuButton({ variant, ...sheetProps }: MenuButtonProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
