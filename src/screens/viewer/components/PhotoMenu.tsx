import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { useSignInGate } from '../../../auth/useSignInGate';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { IconButton } from '../../../components/common/IconButton';

interface PhotoMenuProps {
  photo: Photo;
}

export function PhotoMenu({ photo: { id, author, status } }: PhotoMenuProps): React.JSX.Element {
  const { t } = useTranslation(['viewer', 'common']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        variant="tonal"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('menuTitle', { author: author.displayName })}
        actions={isReportable ? [profileAction, reportAction] : [profileAction]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
