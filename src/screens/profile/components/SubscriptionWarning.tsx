import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useSubscription } from '../../../components/pro/useSubscription';

/** Stays visible unless the member is known to have no running store subscription. */
export function SubscriptionWarning(): React.JSX.Element | null {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const subscription = useSubscription().data?.subscription;
  if (subscription === null || subscription?.store === 'manual' || subscription?.status === 'ended') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('deletion.subscription.title')}
      message={t('deletion.subscription.message')}
      action={{
        label: t('deletion.subscription.manage'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
