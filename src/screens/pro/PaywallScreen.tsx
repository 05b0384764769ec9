import { useSession } from '../../auth/useSession';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../styles';
import { OutcomeSheet } from './components/OutcomeSheet';
import { PaywallOffer } from './components/PaywallOffer';
import { PaywallSuccess } from './components/PaywallSuccess';
import { usePurchaseFlow } from './hooks/usePurchaseFlow';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): React.JSX.Element {
  const { isPro } = useSession();
  const flow = usePurchaseFlow();
  return (
    <Screen background="paywallBackground" edges={[]} statusBarStyle="light-content">
      <ThemeProvider scheme="dark">
        {isPro ? <PaywallSuccess {...route.params} /> : <PaywallOffer {...route.params} flow={flow} />}
      </ThemeProvider>
      <OutcomeSheet outcome={flow.outcome} onClose={flow.clearOutcome} />
    </Screen>
  );
}
