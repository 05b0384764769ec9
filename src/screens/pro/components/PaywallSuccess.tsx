import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { discardGateAction } from '../../../auth/openGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useAnnouncement } from '../../../components/common/useAnnouncement';
import { useSubscription, useSubscriptionSummary } from '../../../components/pro/useSubscription';
import { navigateToTab } from '../../../navigation/navigateToTab';
import type { RootStackParamList } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { layerChosen } from '../../../store/mapSlice';
import { useStyles, type Theme } from '../../../styles';
import { BENEFIT_ICONS } from '../benefits';
import { UnlockedArches } from './UnlockedArches';

const SHORTCUTS = ['satellite', 'offlineRegions', 'filters'] as const;

/** Closing it resumes the action that opened the paywall. A shortcut takes the place of that action. */
export function PaywallSuccess({ trigger, lockedCount }: RootStackParamList['Paywall']): React.JSX.Element {
  const { t } = useTranslation('paywall');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const summary = useSubscriptionSummary(useSubscription().data?.subscription);
  useAnnouncement(t('success.title'));

  function openShortcut(shortcut: (typeof SHORTCUTS)[number]): void {
    discardGateAction('Paywall');
    if (shortcut === 'offlineRegions') {
      return navigation.dispatch(StackActions.replace('OfflineRegions'));
    }
    if (shortcut === 'satellite') {
      dispatch(layerChosen('satellite'));
    }
    navigateToTab(navigation, {
      screen: 'Map',
      params: { sheet: shortcut === 'filters' ? 'filters' : 'none' },
    });
  }

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + 48, paddingBottom: insets.bottom + 8 },
      ]}
    >
      <UnlockedArches />
      <View style={styles.text}>
        <AppText variant="overline" color="proAccent" isCentered>
          {t('name')}
        </AppText>
        <AppText role="heading" variant="headlineLarge" color="onPro" isCentered>
          {t('success.title')}
        </AppText>
        <AppText variant="bodyLarge" color="onProSecondary" isCentered>
          {summary ?? t('summary.active')}
        </AppText>
      </View>
      <View style={styles.shortcuts}>
        {SHORTCUTS.map((shortcut, index) => (
          <ListRow
            key={shortcut}
            title={t(`success.shortcuts.${shortcut}`)}
            titleVariant="titleMedium"
            color="onPro"
            leading={<Icon name={BENEFIT_ICONS[shortcut]} size={22} color="proAccent" />}
            onPress={() => openShortcut(shortcut)}
            style={[styles.shortcut, index > 0 && styles.separated]}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label={t(`success.continue.${lockedCount ? 'general' : trigger}`)}
          variant="pro"
          onPress={navigation.goBack}
        />
        <Button label={t('manage')} variant="text" onPress={() => navigation.navigate('Subscription')} />
      </View>
    </ScrollView>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.space20, paddingHorizontal: spacing.space20 },
    text: { gap: spacing.space4 },
    shortcuts: {
      paddingHorizontal: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proControlBackground,
    },
    shortcut: { minHeight: 60 },
    separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.proSeparator },
    actions: { flexGrow: 1, justifyContent: 'flex-end' },
  });
