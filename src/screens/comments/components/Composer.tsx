import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../auth/useSession';
import { useSignInGate } from '../../../auth/useSignInGate';
import { AppText } from '../../../components/common/AppText';
import { BareTextInput } from '../../../components/common/BareTextInput';
import { Button } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { FieldError } from '../../../components/common/FieldError';
import { IconButton } from '../../../components/common/IconButton';
import { Footer } from '../../../components/layout/Footer';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../../styles';
import { MAX_BODY_LENGTH, type ComposerState } from '../hooks/useComposer';

interface ComposerProps {
  composer: ComposerState;
  isAutoFocused?: boolean;
}

export function Composer({ composer, isAutoFocused }: ComposerProps): React.JSX.Element {
  const { t } = useTranslation(['comments', 'common']);
  const styles = useStyles(createStyles);
  const { user } = useSession();
  const { requireSignIn } = useSignInGate();
  const { text, isQuestion, replyTarget, isTooLong } = composer;
  const threadLabel = t(isQuestion ? 'composer.question' : 'composer.comment');
  const label = replyTarget ? t('composer.reply') : threadLabel;

  if (!user) {
    return (
      <Footer>
        <Button
          label={t('composer.signIn')}
          icon="chatbubble-outline"
          onPress={() => requireSignIn('comment')}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      {replyTarget && (
        <View style={styles.replyTarget}>
          <AppText variant="caption" color="foregroundSecondary" aria-live="polite" style={styles.replyName}>
            {t('composer.replyingTo', { name: replyTarget.author?.displayName })}
          </AppText>
          <IconButton
            icon="close"
            label={t('composer.cancelReply')}
            variant="plain"
            color="foregroundSecondary"
            onPress={composer.cancelReply}
          />
        </View>
      )}
      {!replyTarget && (text !== '' || isQuestion) && (
        <Chip
          label={t('composer.isQuestion')}
          icon="help-circle"
          isSelected={isQuestion}
          onPress={composer.toggleQuestion}
          style={styles.questionChip}
        />
      )}
      <View style={styles.inputRow}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <BareTextInput
            ref={composer.inputRef}
            aria-label={label}
            placeholder={label}
            autoFocus={isAutoFocused}
            multiline
            value={text}
            onChangeText={composer.setText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          variant="primary"
          isDisabled={!composer.canSend}
          onPress={composer.sendComment}
        />
      </View>
      <FieldError
        message={isTooLong ? t('common:validation.tooLong', { count: MAX_BODY_LENGTH }) : undefined}
      />
    </Footer>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    replyTarget: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.space10 },
    replyName: { flex: 1, paddingLeft: spacing.space4, paddingVertical: spacing.space10 },
    questionChip: { alignSelf: 'flex-start' },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.space8 },
    field: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      borderWidth: 1,
      borderRadius: radii.radius24,
      borderColor: colors.outline,
    },
    invalidField: { borderColor: colors.error },
    input: {
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 132,
      paddingHorizontal: spacing.space16,
      paddingTop: 11,
      paddingBottom: 11,
    },
  });
