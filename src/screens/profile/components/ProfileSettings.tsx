import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../../auth/useSignOut';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import type { SessionUser } from '../../../store/sessionSlice';
import { useInviteLink } from '../hooks/useInviteLink';
import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { LocationRow } from './LocationRow';

export function ProfileSettings({ user }: { user: SessionUser }): React.JSX.Element {
  const { t } = useTranslation(['profile', 'legal']);
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { shareInviteLink } = useInviteLink(user.inviteCode);
  const signOut = useSignOut();
  const blockCount = user.blockedUserIds.length;

  return (
    <>
      <Card padding="rows">
        <RowGroup>
          <ListRow
            icon="person-add-outline"
            title={t('invite.title')}
            value={user.inviteCode}
            trailing={<Icon name="share-outline" color="accent" />}
            hasChevron={false}
            onPress={shareInviteLink}
          />
          <ListRow
            icon="language-outline"
            title={t('settings.language')}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate('Language')}
          />
          <AppearanceRow />
          <LocationRow />
          <ListRow
            icon="notifications-outline"
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </RowGroup>
      </Card>
      <Card padding="rows">
        <RowGroup>
          <ListRow
            icon="ban-outline"
            title={t('blocked.title')}
            value={blockCount > 0 ? formatNumber(blockCount) : undefined}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
          <ExportRow />
          <ListRow
            icon="document-text-outline"
            title={t('settings.legal')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="mail-outline"
            title={t('legal:contact.title')}
            onPress={() => navigation.navigate('Legal', { document: 'contact' })}
          />
        </RowGroup>
      </Card>
      <Card padding="rows">
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            subtitle={user.email}
            hasChevron={false}
            onPress={signOut}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.title')}
            color="error"
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Card>
    </>
  );
}
