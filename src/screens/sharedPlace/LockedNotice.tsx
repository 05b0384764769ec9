import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useProGate } from '../../auth/useProGate';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { ProTag } from '../../components/common/ProTag';
import { LockedCover } from '../../components/place/LockedCover';
import { useStyles, type Theme } from '../../styles';

const ARCH_WIDTH = 200;
const LOCK_SIZE = 64;

interface LockedNoticeProps {
  blurhash: string | null;
  onShowMap: () => void;
}

export function LockedNotice({ blurhash, onShowMap }: LockedNoticeProps): React.JSX.Element {
  const { t } = useTranslation('sharedPlace');
  const styles = useStyles(createStyles);
  const { requirePro } = useProGate();
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LockedCover blurhash={blurhash} style={styles.arch}>
          <View style={styles.lock}>
            <Icon name="lock-closed" size={28} color="onProAccent" />
          </View>
        </LockedCover>
        <ProTag style={styles.tag} />
        <AppText role="heading" variant="headlineLarge" isCentered style={styles.text}>
          {t('locked.title')}
        </AppText>
        <AppText variant="bodyLarge" color="foregroundSecondary" isCentered style={styles.text}>
          {t('locked.message')}
        </AppText>
      </ScrollView>
      <View style={styles.actions}>
        <Button label={t('locked.showPlans')} onPress={() => requirePro('lockedPlace')} />
        <Button label={t('showMap')} variant="text" onPress={onShowMap} />
      </View>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.space8,
      padding: spacing.space24,
    },
    arch: {
      width: ARCH_WIDTH,
      height: 250,
      marginBottom: spacing.space20,
      borderRadius: radii.radius16,
      borderTopLeftRadius: ARCH_WIDTH / 2,
      borderTopRightRadius: ARCH_WIDTH / 2,
    },
    lock: {
      width: LOCK_SIZE,
      height: LOCK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: LOCK_SIZE / 2,
      backgroundColor: colors.proAccent,
    },
    tag: { alignSelf: 'center' },
    text: { maxWidth: 280 },
    actions: { paddingHorizontal: spacing.space20 },
  });
