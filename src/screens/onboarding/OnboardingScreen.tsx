import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { onboardingCompleted } from '../../store/settingsSlice';
import { ThemeProvider } from '../../styles';
import { LocationStep } from './components/LocationStep';
import { SafetyStep } from './components/SafetyStep';
import { WelcomeStep } from './components/WelcomeStep';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): React.JSX.Element {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'welcome' | 'safety' | 'location'>('welcome');
  const [isUnderstood, setIsUnderstood] = useState(false);

  function completeOnboarding(): void {
    dispatch(onboardingCompleted());
    navigation.reset({ routes: [{ name: 'Main' }, { name: 'SignIn', params: { reason: 'onboarding' } }] });
  }

  switch (step) {
    case 'welcome':
      return (
        <ThemeProvider scheme="dark">
          <WelcomeStep
            onChooseLanguage={() => navigation.navigate('Language')}
            onContinue={() => setStep('safety')}
          />
        </ThemeProvider>
      );
    case 'safety':
      return (
        <SafetyStep
          isUnderstood={isUnderstood}
          onUnderstoodChange={setIsUnderstood}
          onBack={() => setStep('welcome')}
          onContinue={() => setStep('location')}
        />
      );
    case 'location':
      return <LocationStep onBack={() => setStep('safety')} onContinue={completeOnboarding} />;
  }
}
