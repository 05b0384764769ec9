import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { useSnackbar } from '../../components/common/useSnackbar';
import { useServices } from '../../services/ServicesContext';

export function SupportContact(): React.JSX.Element {
  const { t } = useTranslation('legal');
  const { links, sharing, supportEmail } = useServices();
  const showSnackbar = useSnackbar();

  // Opening the link fails on a device without a mail app.
  function composeMail(): void {
    links.openUrl(`mailto:${supportEmail}`).catch(() => {
      sharing.copyText(supportEmail);
      showSnackbar({ message: t('contact.copied') });
    });
  }

  return (
    <Card padding="rows">
      <ListRow
        leading={<IconTile icon="mail-outline" size={40} />}
        title={t('contact.write')}
        titleVariant="titleMedium"
        subtitle={supportEmail}
        onPress={composeMail}
      />
    </Card>
  );
}
