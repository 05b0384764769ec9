import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRegenerateTourCodeMutation, type Tour } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useConfirm } from '../../../components/common/useConfirm';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useServices } from '../../../services/ServicesContext';
import { MIN_TOUCH_SIZE, useStyles, type Theme } from '../../../styles';
import { useFailureSnackbar } from '../hooks/useFailureSnackbar';

interface InviteCodeCardProps {
  tour: Tour;
  canRegenerate: boolean;
}

export function InviteCodeCard({ tour, canRegenerate }: InviteCodeCardProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const styles = useStyles(createStyles);
  const { apiUrl, sharing } = useServices();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const [regenerateTourCode] = useRegenerateTourCodeMutation();
  const { id, title, inviteCode: code } = tour;
  const characters = code.split('');

  function copyCode(): void {
    sharing.copyText(code);
    showSnackbar({ icon: 'copy-outline', message: t('code.copied') });
  }

  function shareCode(): void {
    sharing
      .shareLink({ message: t('code.shareMessage', { title, code }), url: `${apiUrl}/t/${code}` })
      .catch(showFailure);
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('code.regenerateTitle'),
      message: t('code.regenerateMessage', { code }),
      confirmLabel: t('code.regenerateConfirm'),
    });
    if (isConfirmed) {
      await regenerateTourCode({ id }).unwrap().catch(showFailure);
    }
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('code.label')}
        variant="overline"
        action={canRegenerate ? { label: t('code.regenerate'), onPress: regenerateCode } : undefined}
      />
      <View style={styles.row}>
        <View accessible aria-label={characters.join(' ')} style={styles.cells}>
          {characters.map((character, index) => (
            <View key={index} style={styles.cell}>
              <AppText variant="headlineMedium" maxFontSizeMultiplier={1.1}>
                {character}
              </AppText>
            </View>
          ))}
        </View>
        <IconButton icon="copy-outline" label={t('code.copy')} variant="tonal" onPress={copyCode} />
        <IconButton icon="share-outline" label={t('code.share')} variant="primary" onPress={shareCode} />
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.space12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
    cells: { flex: 1, flexDirection: 'row', gap: 3 },
    cell: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.radius8,
      backgroundColor: colors.screenBackground,
    },
  });
