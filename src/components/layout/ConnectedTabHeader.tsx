import { useSession } from '../../auth/useSession';
import { useOpenDrawer } from '../../hooks/useOpenDrawer';
import { ConnectedBellButton } from './ConnectedBellButton';
import { TabHeader } from './TabHeader';

interface ConnectedTabHeaderProps {
  title: string;
  overline: string;
}

/** The header of a tab: the member's avatar, which opens the drawer, the title and the bell. */
export function ConnectedTabHeader(props: ConnectedTabHeaderProps): React.JSX.Element {
  const { user } = useSession();
  const openDrawer = useOpenDrawer();
  return <TabHeader {...props} user={user} onOpenMenu={openDrawer} trailing={<ConnectedBellButton />} />;
}
