import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteAccountMutation } from '../../api/generatedApi';
import { useSession } from '../../auth/useSession';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useConfirm } from '../../components/common/useConfirm';
import { useSnackbar } from '../../components/common/useSnackbar';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { signedOut } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { ExportRow } from './components/ExportRow';
import { SubscriptionWarning } from './components/SubscriptionWarning';

const CONSEQUENCES = [
  { key: 'content', icon: 'images-outline' },
  { key: 'progress', icon: 'trophy-outline' },
  { key: 'places', icon: 'map-outline' },
] as const;

export function DeleteAccountScreen(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const { user } = useSession();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [deleteAccount, request] = useDeleteAccountMutation();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: user?.email }),
      confirmLabel: t('deletion.confirm'),
      icon: 'trash-outline',
      isDestructive: true,
    });
    if (!isConfirmed || !user) {
      return;
    }
    const { error } = await deleteAccount();
    if (!error) {
      dispatch(signedOut({ userId: user.id, reason: 'requested' }));
      showSnackbar({ message: t('deletion.deleted') });
    }
  }

  return (
    <FormScreen
      background="screenBackground"
      contentStyle={styles.content}
      header={<StackHeader largeTitle={t('deletion.title')} />}
      footer={
        <>
          <ErrorBanner error={request.error} />
          <Button
            label={t('deletion.submit')}
            icon="trash-outline"
            variant="destructive"
            isLoading={request.isLoading}
            onPress={confirmAndDelete}
          />
        </>
      }
    >
      <AppText variant="bodyLarge" color="foregroundSecondary" style={styles.message}>
        {t('deletion.message')}
      </AppText>
      <SubscriptionWarning />
      <Card padding="rows">
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`deletion.${key}.title`)}
              titleVariant="titleMedium"
              subtitle={t(`deletion.${key}.message`)}
            />
          ))}
        </RowGroup>
      </Card>
      <Card padding="rows">
        <ExportRow />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: 16, paddingTop: 0 },
  message: { marginHorizontal: 4, marginBottom: 6 },
});
