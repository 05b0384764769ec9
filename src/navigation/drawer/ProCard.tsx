import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import artwork from '../../../assets/images/pro-card.jpg';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { type Theme, useIsLargeText, useStyles } from '../../styles';

export function ProCard({ onPress }: { onPress(): void }): React.JSX.Element {
  const { t } = useTranslation('navigation');
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText variant="overline" color="proAccent">
          {t('drawer.pro')}
        </AppText>
        <AppText variant="titleLarge" color="onPro">
          {t('drawer.proTitle')}
        </AppText>
        <Button
          label={t('drawer.seePlans')}
          variant="pro"
          size="small"
          onPress={onPress}
          style={styles.button}
        />
      </View>
      {!isLargeText && <Image source={artwork} style={styles.artwork} />}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.space12,
      paddingHorizontal: spacing.space16,
      borderRadius: radii.radius24,
      backgroundColor: colors.proBackground,
      overflow: 'hidden',
    },
    text: { flex: 1, gap: spacing.space4, paddingVertical: spacing.space16 },
    button: { alignSelf: 'flex-start', marginTop: spacing.space6 },
    artwork: { width: 84, height: 116, borderTopLeftRadius: 42, borderTopRightRadius: 42 },
  });
