import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { useSignInGate } from '../../../auth/useSignInGate';
import type { SheetAction } from '../../../components/common/ActionSheet';
import { MenuButton } from '../../../components/common/MenuButton';

interface PhotoMenuProps {
  photo: Photo;
}

export function PhotoMenu({ photo: { id, author, status } }: PhotoMenuProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const { navigate } = useNavigation();
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();
  const profileAction: SheetAction = {
    label: t('viewProfile'),
    icon: 'person-outline',
    onPress: () => navigate('MemberProfile', { userId: author.id }),
  };
  const reportAction: SheetAction = {
    label: t('report'),
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => requireSignIn('report', () => navigate('Report', { targetType: 'photo', targetId: id })),
  };
  const isReportable = status === 'approved' && author.id !== user?.id;
  return (
    <MenuButton
      variant="tonal"
      title={t('menuTitle', { author: author.displayName })}
      actions={isReportable ? [profileAction, reportAction] : [profileAction]}
    />
  );
}
