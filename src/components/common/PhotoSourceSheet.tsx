import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from './ActionSheet';

interface PhotoSourceSheetProps {
  title: string;
  isOpen: boolean;
  onSelect: (source: 'library' | 'camera') => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, ...sheetProps }: PhotoSourceSheetProps): React.JSX.Element {
  const { t } = useTranslation('submit');
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: t('photos.library'), icon: 'images-outline', onPress: () => onSelect('library') },
        { label: t('photos.camera'), icon: 'camera-outline', onPress: () => onSelect('camera') },
      ]}
    />
  );
}
