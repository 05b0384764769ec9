import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignInGate } from '../../../auth/useSignInGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import type { RootStackParamList } from '../../../navigation/routes';
import type { PurchaseFlow } from '../hooks/usePurchaseFlow';
import { BenefitList } from './BenefitList';
import { PaywallArtwork } from './PaywallArtwork';
import { PurchaseForm } from './PurchaseForm';
import { SatellitePreview } from './SatellitePreview';

const TOOLBAR_HEIGHT = 60;

type PaywallOfferProps = RootStackParamList['Paywall'] & { flow: PurchaseFlow };

export function PaywallOffer({ trigger, lockedCount, flow }: PaywallOfferProps): React.JSX.Element {
  const { t } = useTranslation(['paywall', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { requireSignIn } = useSignInGate();
  const padding = { paddingTop: insets.top + TOOLBAR_HEIGHT, paddingBottom: Math.max(insets.bottom, 16) };
  return (
    <>
      <View style={[styles.toolbar, { top: insets.top }]}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          variant="overlay"
          onPress={navigation.goBack}
        />
        <Button
          label={t('restore')}
          variant="overlay"
          size="small"
          isLoading={flow.activity === 'restoring'}
          isDisabled={flow.activity === 'purchasing'}
          onPress={() => requireSignIn('pro', flow.restorePurchases)}
          style={styles.restore}
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, padding]}>
        {trigger === 'satellite' ? (
          <SatellitePreview />
        ) : (
          <PaywallArtwork trigger={trigger} topOffset={padding.paddingTop} />
        )}
        <AppText variant="overline" color="proAccent">
          {t('name')}
        </AppText>
        <AppText role="heading" variant="headlineLarge" color="onPro" style={styles.headline}>
          {lockedCount ? t('headlines.lockedCount', { count: lockedCount }) : t(`headlines.${trigger}`)}
        </AppText>
        <BenefitList trigger={trigger} />
        <PurchaseForm flow={flow} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    left: 16,
    right: 16,
    minHeight: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    pointerEvents: 'box-none',
  },
  restore: { flexShrink: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 20 },
  headline: { maxWidth: 300, marginTop: 4, marginBottom: 12 },
});
