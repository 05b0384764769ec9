import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { RouteSheet } from '../../../components/common/RouteSheet';
import type { SignInReason } from '../../../navigation/routes';
import { EmailForm, type EmailFormProps } from './EmailForm';
import { SignInLayout } from './SignInLayout';

const REASON_ICONS: Record<SignInReason, IconName> = {
  general: 'person-outline',
  onboarding: 'person-outline',
  expired: 'time-outline',
  invite: 'people-outline',
  rate: 'star-outline',
  comment: 'chatbubble-outline',
  submit: 'location-outline',
  addPhotos: 'camera-outline',
  suggestUpdate: 'create-outline',
  save: 'bookmark-outline',
  tour: 'trail-sign-outline',
  report: 'flag-outline',
  feed: 'chatbubbles-outline',
  notifications: 'notifications-outline',
  achievements: 'trophy-outline',
  pro: 'diamond-outline',
};

interface EmailStepProps extends EmailFormProps {
  reason: SignInReason;
  onCancel(): void;
}

/** A full screen as the last step of onboarding; otherwise a sheet over the screen that asked. */
export function EmailStep({ reason, onCancel, ...formProps }: EmailStepProps): React.JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  const icon = REASON_ICONS[reason];
  const title = t(`reasons.${reason}`);

  if (reason === 'onboarding') {
    return (
      <SignInLayout
        icon={icon}
        overline={t('overline')}
        title={title}
        cancelAction="skip"
        onCancel={onCancel}
      >
        <AppText variant="bodyLarge" color="foregroundSecondary">
          {t('email.onboardingMessage')}
        </AppText>
        <EmailForm {...formProps} />
      </SignInLayout>
    );
  }
  return (
    <RouteSheet onClose={onCancel} contentStyle={styles.sheet}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          variant="tonal"
          size={32}
          onPress={onCancel}
        />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="headlineMedium">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="foregroundSecondary">
          {t('email.message')}
        </AppText>
      </View>
      <EmailForm {...formProps} />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingTop: 0 },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  titles: { gap: 4 },
});
