import React from 'react';
import type { Place } from '../../../api/generatedApi';
import { QueryBoundary, type QueryState } from '../../../components/common/QueryBoundary';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';

interface PlaceLoadingScreenProps {
  title: string;
  query: QueryState<Place>;
}

/** The skeleton or the error, shown in place of a form whose place has not loaded. */
export function PlaceLoadingScreen({ title, query }: PlaceLoadingScreenProps): React.JSX.Element {
  return (
    <Screen background="cardBackground">
      <StackHeader title={title} backIcon="close" buttonVariant="tonal" />
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}
