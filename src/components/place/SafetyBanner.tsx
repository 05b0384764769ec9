import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../common/Banner';

interface SafetyBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function SafetyBanner({ style }: SafetyBannerProps): React.JSX.Element {
  const { t } = useTranslation('place');
  return <Banner tone="warning" title={t('safety.title')} message={t('safety.message')} style={style} />;
}
