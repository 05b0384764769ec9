import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignInGate } from '../../auth/useSignInGate';
import { IconButton } from '../../components/common/IconButton';
import { useBottomBarLayout } from '../../components/layout/useBottomBarLayout';
import { type Theme, useStyles } from '../../styles';
import type { TabParamList } from '../routes';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const styles = useStyles(createStyles);
  const { requireSignIn } = useSignInGate();
  const handleLayout = useBottomBarLayout();

  function selectTab(name: keyof TabParamList): void {
    // `useScrollToTop` listens to this event.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  function renderTab(name: keyof TabParamList): React.JSX.Element {
    return (
      <TabButton name={name} isSelected={state.routes[state.index].name === name} onSelect={selectTab} />
    );
  }

  return (
    <View role="tablist" onLayout={handleLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {renderTab('Map')}
      {renderTab('Discover')}
      <View style={styles.addSlot}>
        <IconButton
          icon="add"
          label={t('tabs.submitPlace')}
          variant="primary"
          size={48}
          onPress={() => requireSignIn('submit', () => navigation.navigate('SubmitPlace'))}
        />
      </View>
      {renderTab('Feed')}
      {renderTab('Tours')}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.space6,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
      backgroundColor: colors.cardBackground,
    },
    addSlot: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.space4 },
  });
