import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that writes a size in decimal units, as the phone's settings do: `4.2 MB`, `48 MB`. */
export function useFormatBytes(): (byteCount: number) => string {
  const { t } = useTranslation('regions');
  const { formatNumber } = useFormatters();
  return byteCount =>
    byteCount >= 1e9
      ? t('size.gigabytes', { value: formatNumber(byteCount / 1e9, 1) })
      : t('size.megabytes', { value: formatNumber(byteCount / 1e6, byteCount < 1e7 ? 1 : 0) });
}
