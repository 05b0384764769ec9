import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { TextLink } from '../../../components/common/TextLink';
import { useBackButton } from '../../../components/common/useBackButton';
import { FormScreen } from '../../../components/layout/FormScreen';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';

export type CancelAction = 'skip' | 'cancel';

interface SignInLayoutProps {
  icon: IconName;
  overline: string;
  title: string;
  cancelAction: CancelAction;
  onCancel(): void;
  onBack?(): void;
  children: ReactNode;
}

export function SignInLayout({
  icon,
  overline,
  title,
  cancelAction,
  onCancel,
  onBack,
  children,
}: SignInLayoutProps): React.JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  useBackButton(true, onBack ?? onCancel);
  const header = (
    <View style={styles.bar}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common:actions.back')} variant="card" onPress={onBack} />
      )}
      <View style={styles.cancel}>
        <TextLink
          label={cancelAction === 'skip' ? t('skip') : t('common:actions.cancel')}
          color="foregroundSecondary"
          variant="titleMedium"
          onPress={onCancel}
        />
      </View>
    </View>
  );
  return (
    <FormScreen header={header} background="screenBackground">
      <IconTile icon={icon} />
      <ScreenTitle overline={overline} title={title} style={styles.title} />
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 20 },
  cancel: { marginLeft: 'auto' },
  title: { gap: 2, marginTop: 4, marginBottom: -8 },
});
