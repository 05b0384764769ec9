import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Author } from '../../../api/generatedApi';
import { useSignInGate } from '../../../auth/useSignInGate';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { IconButton, type IconButtonVariant } from '../../../components/common/IconButton';
import { useBlockMember } from '../../../hooks/useBlockMember';

interface MemberMenuProps {
  member: Author;
  canBlock: boolean;
  buttonVariant: IconButtonVariant;
}

export function MemberMenu({ member, canBlock, buttonVariant }: MemberMenuProps): React.JSX.Element {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  const blockMember = useBlockMember();
  const [isOpen, setIsOpen] = useState(false);

  const reportAction: SheetAction = {
    label: t('member.report'),
    icon: 'flag-outline',
    onPress: () =>
      requireSignIn('report', () =>
        navigation.navigate('Report', { targetType: 'member', targetId: member.id }),
      ),
  };
  const blockAction: SheetAction = {
    label: t('member.block'),
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => blockMember(member),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        variant={buttonVariant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={member.displayName}
        actions={canBlock ? [reportAction, blockAction] : [reportAction]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
