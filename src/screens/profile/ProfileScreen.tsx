import { useSession } from '../../auth/useSession';
import { OwnProfile } from './components/OwnProfile';

/** The navigator closes this screen when the session ends. */
export function ProfileScreen(): React.JSX.Element | null {
  const { user } = useSession();
  return user && <OwnProfile user={user} />;
}
