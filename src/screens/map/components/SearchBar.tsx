import { useNavigation } from '@react-navigation/native';
import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../auth/useSession';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { BellButton } from '../../../components/layout/BellButton';
import { useOpenDrawer } from '../../../hooks/useOpenDrawer';
import { useIsNarrowWindow, useStyles, type Theme } from '../../../styles';

/** Memoised, because the map screen renders on each viewport change. */
export const SearchBar = memo(function MemoizedSearchBar(): React.JSX.Element {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const openDrawer = useOpenDrawer();
  const { user } = useSession();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.bar}>
      <View style={styles.pill}>
        <PressableScale
          aria-label={t('common:header.openMenu')}
          onPress={() => openDrawer()}
          style={styles.avatar}
        >
          <Avatar user={user} size={40} />
        </PressableScale>
        <PressableScale onPress={() => navigation.navigate('Search')} style={styles.search}>
          <AppText
            variant="bodyLarge"
            color="foregroundSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {t('searchPlaces')}
          </AppText>
          {!isNarrowWindow && <Icon name="search-outline" size={22} />}
        </PressableScale>
      </View>
      <BellButton isFloating />
    </View>
  );
});

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      gap: spacing.space8,
      paddingHorizontal: spacing.space16,
      pointerEvents: 'box-none',
    },
    pill: {
      ...shadows.shadowMedium,
      flex: 1,
      flexDirection: 'row',
      borderRadius: radii.radiusFull,
      backgroundColor: colors.cardBackground,
    },
    avatar: { padding: spacing.space6 },
    search: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space8,
      paddingLeft: spacing.space4,
      paddingRight: spacing.space16,
    },
    label: { flex: 1 },
  });
