import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarUser } from '../common/Avatar';
import { PressableScale } from '../common/PressableScale';
import { ScreenTitle } from './ScreenTitle';

interface TabHeaderProps {
  title: string;
  overline: string;
  user: AvatarUser | null;
  onOpenMenu: () => void;
  /** Usually a `BellButton`. */
  trailing?: ReactNode;
}

export function TabHeader({
  title,
  overline,
  user,
  onOpenMenu,
  trailing,
}: TabHeaderProps): React.JSX.Element {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      <PressableScale aria-label={t('header.openMenu')} onPress={() => onOpenMenu()}>
        <Avatar user={user} />
      </PressableScale>
      <ScreenTitle title={title} overline={overline} style={styles.title} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  title: { flex: 1 },
});
