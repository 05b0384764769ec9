import { createSelector } from '@reduxjs/toolkit';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { selectDeviceLocale } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/selectLanguage';

const selectFormatters = createSelector([selectLanguage, selectDeviceLocale], createFormatters);

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
