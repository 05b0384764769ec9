import { useState } from 'react';
import type { Session } from '../../api/generatedApi';
import type { RootScreenProps } from '../../navigation/routes';
import { signedIn } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { NewMemberStep } from './components/NewMemberStep';

type Step =
  { name: 'email'; email: string } | { name: 'code'; email: string } | { name: 'newMember'; token: string };

/** Closing this screen with a session resumes the action that `useSignInGate` holds. */
export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): React.JSX.Element {
  const { reason } = route.params;
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });

  function handleSession({ token, user }: Session): void {
    // A response that arrives after Cancel is dropped.
    if (!navigation.isFocused()) {
      return;
    }
    if (user.termsAccepted) {
      dispatch(signedIn(token, user));
      navigation.goBack();
    } else {
      setStep({ name: 'newMember', token });
    }
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          reason={reason}
          initialEmail={step.email}
          onCodeSent={email => setStep({ name: 'code', email })}
          onCancel={navigation.goBack}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          cancelAction={reason === 'onboarding' ? 'skip' : 'cancel'}
          onVerified={handleSession}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
          onCancel={navigation.goBack}
        />
      );
    case 'newMember':
      return <NewMemberStep token={step.token} onCompleted={handleSession} onCancel={navigation.goBack} />;
  }
}
