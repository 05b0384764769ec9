import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Button } from '../../../components/common/Button';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { useStyles, type Theme } from '../../../styles';

interface NewPostsPillProps {
  onPress(): void;
}

export function NewPostsPill({ onPress }: NewPostsPillProps): React.JSX.Element {
  const { t } = useTranslation('feed');
  const styles = useStyles(createStyles);
  useAnnouncement(t('newPosts'));
  return (
    <Animated.View entering={FadeInUp} style={styles.pill}>
      <Button label={t('newPosts')} icon="arrow-up" size="small" onPress={onPress} />
    </Animated.View>
  );
}

const createStyles = ({ radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      ...shadows.shadowMedium,
      position: 'absolute',
      top: spacing.space8,
      alignSelf: 'center',
      borderRadius: radii.radiusFull,
    },
  });
