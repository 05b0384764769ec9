import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryBoundary, type QueryState } from '../../../components/common/QueryBoundary';
import { Skeleton } from '../../../components/common/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ThemeProvider } from '../../../styles';

interface ViewerFallbackProps {
  query: QueryState<unknown>;
}

/** The viewer without its photo: loading, failed, or deleted from the place. */
export function ViewerFallback({ query }: ViewerFallbackProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  return (
    <ThemeProvider scheme="dark">
      <Screen edges={['top', 'bottom']}>
        <StackHeader backIcon="close" buttonVariant="tonal" />
        <QueryBoundary
          query={query}
          skeleton={<Skeleton height="70%" radius={0} style={styles.skeleton} />}
          errorTitle={t('errorTitle')}
        >
          {() => (
            <EmptyState
              icon="image-outline"
              tone="neutral"
              title={t('missing.title')}
              message={t('missing.message')}
            />
          )}
        </QueryBoundary>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: 8 } });
