import { useNavigation } from '@react-navigation/native';
import { useSignInGate } from '../../auth/useSignInGate';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { BellButton } from './BellButton';

export function ConnectedBellButton({ isFloating }: { isFloating?: boolean }): React.JSX.Element {
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  const unreadCount = useUnreadCount();
  return (
    <BellButton
      unreadCount={unreadCount}
      isFloating={isFloating}
      onPress={() => requireSignIn('notifications', () => navigation.navigate('Notifications'))}
    />
  );
}
