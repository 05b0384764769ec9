import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { type Theme, useStyles, useTheme } from '../../styles';

/** Renders outside the navigator, so it cannot use `Screen`. */
export function CrashScreen({ onRestart }: { onRestart(): void }): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const { scheme } = useTheme();
  const styles = useStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="alert"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.screenBackground } });
