import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconTile } from '../../../components/common/IconTile';
import { Sheet } from '../../../components/common/Sheet';
import type { PurchaseOutcome } from '../purchaseOutcome';

interface OutcomeSheetProps {
  outcome: PurchaseOutcome | null;
  onClose(): void;
}

export function OutcomeSheet({ outcome, onClose }: OutcomeSheetProps): React.JSX.Element | null {
  const { t } = useTranslation('paywall');
  if (outcome !== 'nothingToRestore' && outcome !== 'otherAccount') {
    return null;
  }
  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        <IconTile icon={outcome === 'otherAccount' ? 'people-outline' : 'receipt-outline'} />
        <AppText role="heading" variant="headlineMedium" isCentered style={styles.title}>
          {t(`outcomes.${outcome}.title`)}
        </AppText>
        <AppText variant="bodyLarge" color="foregroundSecondary" isCentered>
          {t(`outcomes.${outcome}.message`)}
        </AppText>
      </View>
      <Button label={t('ok')} variant="inverse" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 8, paddingBottom: 4 },
  title: { marginTop: 8 },
});
