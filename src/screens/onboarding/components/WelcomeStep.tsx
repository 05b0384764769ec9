import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import artwork from '../../../../assets/images/welcome.jpg';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Gradient } from '../../../components/common/Gradient';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Logo } from '../../../components/common/Logo';
import { Screen } from '../../../components/layout/Screen';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { type Theme, useStyles, useTheme } from '../../../styles';

interface WelcomeStepProps {
  onChooseLanguage(): void;
  onContinue(): void;
}

export function WelcomeStep({ onChooseLanguage, onContinue }: WelcomeStepProps): React.JSX.Element {
  const { t } = useTranslation(['onboarding', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  return (
    <Screen edges={['bottom']}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {/* The artwork takes the height that the text leaves, so the text is always on the dark ground. */}
        <View style={[styles.hero, { paddingTop: insets.top + 12 }]}>
          <View style={styles.artworkFrame}>
            <Image source={artwork} style={styles.artwork} />
            <Gradient color={colors.scrim} opacities={[0.5, 0]} style={styles.topShade} />
            <Gradient
              color={colors.screenBackground}
              opacities={[0, 0.75, 1, 1]}
              style={styles.bottomShade}
            />
          </View>
          <View style={styles.brand}>
            <Logo color="onOverlay" />
            <AppText variant="headlineMedium" color="onOverlay">
              {t('common:appName')}
            </AppText>
          </View>
        </View>
        <View style={styles.body}>
          <AppText variant="overline" color="accent">
            {t('welcome.overline')}
          </AppText>
          <AppText role="heading" variant="displayLarge" maxFontSizeMultiplier={1.3} style={styles.title}>
            {t('welcome.title')}
          </AppText>
          <AppText variant="bodyLarge" color="foregroundSecondary">
            {t('welcome.message')}
          </AppText>
          <ListRow
            icon="language-outline"
            title={t('language.title')}
            value={LANGUAGE_NAMES[language]}
            hasChevron={false}
            trailing={<Icon name="chevron-down" size={16} color="foregroundSecondary" />}
            onPress={onChooseLanguage}
            style={styles.languageRow}
          />
          <Button label={t('welcome.start')} onPress={onContinue} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, minHeight: 200, paddingHorizontal: spacing.space20 },
    artworkFrame: { position: 'absolute', top: 0, right: 0, bottom: -110, left: 0 },
    artwork: { width: '100%', height: '100%' },
    topShade: { position: 'absolute', top: 0, right: 0, left: 0, height: 160 },
    bottomShade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: 240 },
    brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
    body: { gap: spacing.space10, paddingHorizontal: spacing.space20, paddingBottom: spacing.space12 },
    title: { maxWidth: 290 },
    languageRow: {
      minHeight: 52,
      marginTop: spacing.space12,
      paddingHorizontal: spacing.space20,
      borderRadius: radii.radiusFull,
      backgroundColor: colors.controlBackground,
    },
  });
