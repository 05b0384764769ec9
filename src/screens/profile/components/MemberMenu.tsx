import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Author } from '../../../api/generatedApi';
import { useSignInGate } from '../../../auth/useSignInGate';
import type { SheetAction } from '../../../components/common/ActionSheet';
import type { IconButtonVariant } from '../../../components/common/IconButton';
import { MenuButton } from '../../../components/common/MenuButton';
import { useBlockMember } from '../../../hooks/useBlockMember';

interface MemberMenuProps {
  member: Author;
  canBlock: boolean;
  buttonVariant: IconButtonVariant;
}

export function MemberMenu({ member, canBlock, buttonVariant }: MemberMenuProps): React.JSX.Element {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  const blockMember = useBlockMember();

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
    <MenuButton
      variant={buttonVariant}
      title={member.displayName}
      actions={canBlock ? [reportAction, blockAction] : [reportAction]}
    />
  );
}
