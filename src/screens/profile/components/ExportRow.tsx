import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { useErrorSnackbar } from '../../../components/common/useErrorSnackbar';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useAppDispatch } from '../../../store/hooks';
import { useTheme } from '../../../styles';
import { shareDataExport } from '../shareDataExport';

export function ExportRow(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    try {
      const { truncatedSections } = await dispatch(shareDataExport());
      if (truncatedSections.length > 0) {
        showSnackbar({ message: t('export.truncated'), icon: 'information-circle-outline' });
      }
    } catch (error) {
      showError(error);
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      icon="download-outline"
      title={t(isExporting ? 'export.preparing' : 'export.title')}
      trailing={isExporting && <ActivityIndicator color={colors.foregroundSecondary} />}
      onPress={isExporting ? undefined : exportData}
    />
  );
}
