import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import type { DiscoverItem } from '../../../api/generatedApi';
import { Button } from '../../../components/common/Button';
import type { TabScreenProps } from '../../../navigation/routes';
import { useTheme } from '../../../styles';
import { COLUMN_COUNT, GRID_MARGIN, TILE_GAP } from '../gridLayout';
import type { DiscoverItems } from '../hooks/useDiscoverItems';
import { GridTile } from './GridTile';

interface PhotoGridProps {
  items: DiscoverItem[];
  list: DiscoverItems;
  onRefresh: () => void;
  /** Scrolls with the grid, above the first tiles. */
  children: ReactNode;
}

function renderTile({ item }: ListRenderItemInfo<DiscoverItem>): React.JSX.Element {
  return <GridTile item={item} />;
}

export function PhotoGrid({ items, list, onRefresh, children }: PhotoGridProps): React.JSX.Element {
  const { t } = useTranslation(['discover', 'common']);
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<DiscoverItem>>(null);
  const navigation = useNavigation<TabScreenProps<'Discover'>['navigation']>();

  // A tap on the active tab scrolls to the top and refreshes, for those who cannot pull.
  useScrollToTop(listRef);
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && onRefresh()),
    [navigation, onRefresh],
  );

  return (
    <FlashList
      ref={listRef}
      masonry
      numColumns={COLUMN_COUNT}
      role="list"
      aria-label={t('photos')}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => (item.locked ? 'locked' : 'photo')}
      renderItem={renderTile}
      // After a refresh the new photos must be in view, instead of the tile that was first before.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.foregroundSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.cardBackground}
        />
      }
      ListHeaderComponent={<View>{children}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {list.isLoadingNextPage && (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.foregroundSecondary} />
          )}
          {list.hasNextPage && !list.query.isFetching && (
            <Button
              label={t('loadMore')}
              icon="refresh"
              variant="tonal"
              size="small"
              onPress={list.retryLoading}
            />
          )}
        </View>
      }
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_MARGIN - TILE_GAP / 2 },
  footer: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
});
