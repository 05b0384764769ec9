import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles';
import { Button } from './Button';

export interface NextPageQuery {
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface NextPageFooterProps {
  query: NextPageQuery;
}

/** The end of a paged list: a spinner while the next page loads, and a retry if it failed. */
export function NextPageFooter({ query }: NextPageFooterProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('loading')} color={colors.foregroundSecondary} />
      )}
      {query.isFetchNextPageError && (
        <Button
          label={t('actions.retry')}
          icon="refresh"
          variant="tonal"
          size="small"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', paddingVertical: 8 } });
