import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { updateLocation } from '../../../store/locationListeners';
import { useHasIllustration } from '../useHasIllustration';
import { NearbyIllustration } from './NearbyIllustration';
import { StepLayout } from './StepLayout';
import { StepTitle } from './StepTitle';

interface LocationStepProps {
  onBack(): void;
  onContinue(): void;
}

export function LocationStep({ onBack, onContinue }: LocationStepProps): React.JSX.Element {
  const { t } = useTranslation('onboarding');
  const { location } = useServices();
  const hasIllustration = useHasIllustration();
  const dispatch = useAppDispatch();

  // Continues after the system prompt, without waiting for a fix.
  async function requestPermission(): Promise<void> {
    dispatch(updateLocation(await location.requestPermission()));
    onContinue();
  }

  const actions = (
    <>
      <Button label={t('location.allow')} icon="navigate" onPress={requestPermission} />
      <Button label={t('location.skip')} variant="text" onPress={onContinue} />
    </>
  );
  return (
    <StepLayout stepNumber={3} onBack={onBack} actions={actions}>
      {hasIllustration && <NearbyIllustration />}
      <StepTitle
        overline={t('location.overline')}
        title={t('location.title')}
        message={t('location.message')}
      />
      <Banner
        tone="success"
        icon="shield-checkmark-outline"
        title={t('location.privacyTitle')}
        message={t('location.privacyMessage')}
      />
    </StepLayout>
  );
}
