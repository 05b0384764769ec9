import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryBoundary, type QueryState } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ThemeProvider } from '../../../styles';
import { ViewerSkeleton } from './ViewerSkeleton';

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
        <QueryBoundary query={query} skeleton={<ViewerSkeleton />} errorTitle={t('errorTitle')}>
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
