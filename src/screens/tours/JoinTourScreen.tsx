import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode, type ApiErrorCode } from '../../api/apiError';
import { useJoinTourMutation } from '../../api/generatedApi';
import { limits } from '../../api/generatedLimits';
import { useSession } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CodeInput } from '../../components/common/CodeInput';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { normalizeCode } from '../../components/common/normalizeCode';
import { RouteSheet } from '../../components/common/RouteSheet';
import { navigateToTab } from '../../navigation/navigateToTab';
import type { RootScreenProps } from '../../navigation/routes';

const CODE_LENGTH = limits.TourCodeInput.code.maxLength;
const REFUSALS: Partial<Record<ApiErrorCode, 'notFound' | 'rateLimited' | 'full'>> = {
  not_found: 'notFound',
  rate_limited: 'rateLimited',
  conflict: 'full',
};

/** A link only fills in the code, because joining shows the member's name to others. */
export function JoinTourScreen({ navigation, route }: RootScreenProps<'JoinTour'>): React.JSX.Element {
  const { t } = useTranslation('tours');
  const { user } = useSession();
  const linkedCode = normalizeCode(route.params?.code ?? '', 'alphanumeric', CODE_LENGTH);
  const [code, setCode] = useState(linkedCode);
  const [joinTour, { error, isLoading, reset }] = useJoinTourMutation();
  const errorCode = getErrorCode(error);
  const refusal = errorCode && REFUSALS[errorCode];

  function handleCodeChange(changedCode: string): void {
    setCode(changedCode);
    if (error) {
      reset();
    }
  }

  async function submitCode(): Promise<void> {
    const { data: tour } = await joinTour({ tourCodeInput: { code } });
    if (tour && navigation.isFocused()) {
      const role = tour.ownerId === user?.id ? 'owner' : 'member';
      navigateToTab(navigation, { screen: 'Tours', params: { role } });
      navigation.navigate('TourDetail', { tourId: tour.id });
    }
  }

  return (
    <RouteSheet
      title={t('join.title')}
      subtitle={t('join.subtitle')}
      footer={
        <Button
          label={t('join.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isLoading}
          onPress={submitCode}
        />
      }
    >
      <View style={styles.field}>
        <CodeInput
          label={t('code.label')}
          alphabet="alphanumeric"
          length={CODE_LENGTH}
          autoFocus={linkedCode === ''}
          value={code}
          onChange={handleCodeChange}
          error={refusal && t(`join.${refusal}`)}
        />
        <AppText color="foregroundSecondary">
          {refusal ? t(`join.${refusal}Hint`) : t('join.privacy')}
        </AppText>
      </View>
      {!refusal && <ErrorBanner error={error} />}
    </RouteSheet>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
