import { useSession } from '../../auth/useSession';
import { ProfileForm } from './components/ProfileForm';

/** The navigator closes this screen when the session ends. */
export function EditProfileScreen(): React.JSX.Element | null {
  const { user } = useSession();
  return user && <ProfileForm user={user} />;
}
