import { useNavigation } from '@react-navigation/native';
import { useSignInGate } from '../../auth/useSignInGate';
import { BellButton } from './BellButton';

export function ConnectedBellButton({ isFloating }: { isFloating?: boolean }): React.JSX.Element {
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  return (
    <BellButton
      unreadCount={0}
      isFloating={isFloating}
      onPress={() => requireSignIn('notifications', () => navigation.navigate('Notifications'))}
    />
  );
}
