import type { Language } from '../i18n/languages';
import { useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/selectLanguage';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
