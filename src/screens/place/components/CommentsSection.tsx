import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { PressableScale } from '../../../components/common/PressableScale';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../../styles';
import { usePlaceNavigation } from '../hooks/usePlaceNavigation';
import { LatestComments } from './LatestComments';

interface CommentsSectionProps {
  place: Place;
}

export function CommentsSection({ place: { id, commentCount } }: CommentsSectionProps): React.JSX.Element {
  const { t } = useTranslation('placeDetail');
  const styles = useStyles(createStyles);
  const { user } = useSession();
  const { openComments, openCommentsToWrite } = usePlaceNavigation(id);
  const hasComments = commentCount > 0;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('comments.title')}
        action={
          hasComments
            ? { label: t('comments.seeAll', { total: commentCount }), onPress: openComments }
            : undefined
        }
      />
      {hasComments && <LatestComments placeId={id} />}
      <PressableScale onPress={openCommentsToWrite} style={styles.prompt}>
        <Avatar user={user} size={36} />
        <View style={styles.field}>
          <AppText color="foregroundSecondary">
            {t(hasComments ? 'comments.add' : 'comments.addFirst')}
          </AppText>
        </View>
      </PressableScale>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.space12 },
    prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.space10 },
    field: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.space16,
      borderWidth: 1,
      borderRadius: radii.radius24,
      borderColor: colors.separator,
    },
  });
