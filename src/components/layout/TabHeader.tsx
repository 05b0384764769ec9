import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../auth/useSession';
import { useOpenDrawer } from '../../hooks/useOpenDrawer';
import { Avatar } from '../common/Avatar';
import { PressableScale } from '../common/PressableScale';
import { BellButton } from './BellButton';
import { ScreenTitle } from './ScreenTitle';

interface TabHeaderProps {
  title: string;
  overline: string;
}

/** The header of a tab: the member's avatar, which opens the drawer, the title and the bell. */
export function TabHeader({ title, overline }: TabHeaderProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const { user } = useSession();
  const openDrawer = useOpenDrawer();
  return (
    <View style={styles.header}>
      <PressableScale aria-label={t('header.openMenu')} onPress={() => openDrawer()}>
        <Avatar user={user} />
      </PressableScale>
      <ScreenTitle title={title} overline={overline} style={styles.title} />
      <BellButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  title: { flex: 1 },
});
