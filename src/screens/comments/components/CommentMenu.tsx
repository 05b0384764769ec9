import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteCommentMutation, type Author, type Comment } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { useSignInGate } from '../../../auth/useSignInGate';
import { ActionSheet, type SheetAction } from '../../../components/common/ActionSheet';
import { useConfirm } from '../../../components/common/useConfirm';
import { useErrorSnackbar } from '../../../components/common/useErrorSnackbar';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useBlockMember } from '../../../hooks/useBlockMember';

interface CommentMenuProps {
  /** `null` while the menu is closed. */
  comment: Comment | null;
  onReply(comment: Comment): void;
  onClose(): void;
}

export function CommentMenu({ comment, onReply, onClose }: CommentMenuProps): React.JSX.Element | null {
  const { t } = useTranslation(['comments', 'common']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();
  const blockMember = useBlockMember();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [deleteComment] = useDeleteCommentMutation();

  async function confirmAndDelete(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await deleteComment({ id });
      if (error) {
        showError(error);
      } else {
        showSnackbar({ message: t('deletion.done') });
      }
    }
  }

  function listModerationActions(id: string, author: Author): SheetAction[] {
    if (author.id === user?.id) {
      return [
        {
          label: t('menu.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => confirmAndDelete(id),
        },
      ];
    }
    return [
      {
        label: t('menu.report'),
        icon: 'flag-outline',
        onPress: () =>
          requireSignIn('report', () => navigate('Report', { targetType: 'comment', targetId: id })),
      },
      {
        label: t('menu.block', { name: author.displayName }),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => blockMember(author),
      },
    ];
  }

  if (!comment?.author) {
    return null;
  }
  return (
    <ActionSheet
      title={t('menu.title', { name: comment.author.displayName })}
      actions={[
        { label: t('reply'), icon: 'arrow-undo-outline', onPress: () => onReply(comment) },
        ...listModerationActions(comment.id, comment.author),
      ]}
      onClose={onClose}
    />
  );
}
