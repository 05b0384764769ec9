import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown instead of `children` when `isEmpty` holds. */
  empty?: ReactNode;
  /** Defaults to a check for an empty array. */
  isEmpty?: (data: Data) => boolean;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Data takes precedence over an error, so content stays on screen when a refetch fails. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  isEmpty = isEmptyArray,
  errorTitle,
  children,
}: QueryBoundaryProps<Data>): React.JSX.Element {
  const { t } = useTranslation('common');
  if (query.data !== undefined) {
    return <>{empty && isEmpty(query.data) ? empty : children(query.data)}</>;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} title={errorTitle} onRetry={query.refetch} />;
  }
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' } });
