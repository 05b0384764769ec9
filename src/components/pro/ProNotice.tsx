import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useProGate } from '../../auth/useProGate';
import { useSession } from '../../auth/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { proNoticeDismissed, selectDismissedProNoticeId } from '../../store/proNoticeSlice';
import { useStyles, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { getProNotice } from './getProNotice';
import { useSubscription } from './useSubscription';

interface ProNoticeProps {
  /** Makes the notice after a lapse say that these tours stay. */
  ownTourCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Tells the member that Pro is about to end or has ended. Renders nothing otherwise, or once dismissed. */
export function ProNotice({ ownTourCount = 0, style }: ProNoticeProps): React.JSX.Element | null {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { requirePro } = useProGate();
  const { user } = useSession();
  const { data } = useSubscription();
  const dismissedId = useAppSelector(selectDismissedProNoticeId);

  const notice = user && getProNotice(user, data?.subscription, Date.now());
  if (!notice) {
    return null;
  }
  const noticeId = `${notice.type}:${notice.date}`;
  if (noticeId === dismissedId) {
    return null;
  }
  const hasEnded = notice.type === 'ended';
  const date = formatDate(notice.date);
  return (
    <View style={[styles.card, style]}>
      <AppText role="heading" variant="titleLarge" color="onPro" style={styles.title}>
        {t(`notice.${notice.type}.title`, { date })}
      </AppText>
      <AppText color="onProSecondary">
        {hasEnded && ownTourCount > 0
          ? t('notice.ended.messageWithTours', { count: ownTourCount })
          : t(`notice.${notice.type}.message`, { date })}
      </AppText>
      <Button
        label={hasEnded ? t('renew') : t('manage')}
        variant="pro"
        size="small"
        onPress={() => (hasEnded ? requirePro('general') : navigation.navigate('Subscription'))}
        style={styles.button}
      />
      <IconButton
        icon="close"
        label={t('common:actions.dismiss')}
        color="onProSecondary"
        onPress={() => dispatch(proNoticeDismissed(noticeId))}
        style={styles.dismiss}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.space4,
      padding: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
    },
    title: { marginRight: 32 },
    button: { alignSelf: 'flex-start', marginTop: spacing.space8 },
    dismiss: { position: 'absolute', top: spacing.space6, right: spacing.space6 },
  });
