import { useCallback, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { Comment } from '../../../api/generatedApi';
import { limits } from '../../../api/generatedLimits';
import { useSignInGate } from '../../../auth/useSignInGate';
import { useDiscardGuard } from '../../../components/common/useDiscardGuard';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';
import { useEntryInstructionCheck } from '../../../hooks/useEntryInstructionCheck';
import type { CommentWrite } from '../../../offline/queue/writes/comment';

export const MAX_BODY_LENGTH = limits.CommentInput.body.maxLength;

export interface ComposerState {
  inputRef: RefObject<TextInput | null>;
  text: string;
  isQuestion: boolean;
  replyTarget: Comment | null;
  isTooLong: boolean;
  canSend: boolean;
  setText(text: string): void;
  toggleQuestion(): void;
  /** Stable, so that memoised rows can take it. */
  startReply(comment: Comment): void;
  cancelReply(): void;
  /** Puts the text of a refused write back, after anything that is already typed. */
  restoreWrite(write: CommentWrite, parent: Comment | null): void;
  sendComment(): Promise<void>;
}

export function useComposer(placeId: string, onThreadStarted: () => void): ComposerState {
  const { requireSignIn } = useSignInGate();
  const confirmText = useEntryInstructionCheck();
  const enqueueWrite = useEnqueueWrite();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [isQuestion, setIsQuestion] = useState(false);
  const [replyTarget, setReplyTarget] = useState<Comment | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const body = text.trim().normalize();
  const isTooLong = body.length > MAX_BODY_LENGTH;
  useDiscardGuard(body !== '');

  const startReply = useCallback(
    (comment: Comment) =>
      requireSignIn('comment', () => {
        setReplyTarget(comment);
        inputRef.current?.focus();
      }),
    [requireSignIn],
  );

  function restoreWrite(write: CommentWrite, parent: Comment | null): void {
    setText(body ? `${text}\n${write.body}` : write.body);
    setIsQuestion(write.kind === 'question');
    setReplyTarget(parent);
    inputRef.current?.focus();
  }

  async function sendComment(): Promise<void> {
    setIsSaving(true);
    const isStored =
      (await confirmText(body)) &&
      (await enqueueWrite({
        type: 'comment',
        placeId,
        body,
        kind: isQuestion && !replyTarget ? 'question' : 'comment',
        parentId: replyTarget?.id ?? null,
        threadId: replyTarget && (replyTarget.parentId ?? replyTarget.id),
      }));
    setIsSaving(false);
    if (isStored) {
      setText('');
      setIsQuestion(false);
      setReplyTarget(null);
      if (!replyTarget) {
        onThreadStarted();
      }
    }
  }

  return {
    inputRef,
    text,
    isQuestion,
    replyTarget,
    isTooLong,
    canSend: body !== '' && !isTooLong && !isSaving,
    setText,
    toggleQuestion: () => setIsQuestion(!isQuestion),
    startReply,
    cancelReply: () => setReplyTarget(null),
    restoreWrite,
    sendComment,
  };
}
