import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api/generatedApi';
import { QueryBoundary, type QueryState } from '../../../components/common/QueryBoundary';
import { Skeleton } from '../../../components/common/Skeleton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';

const FIELD_HEIGHTS = [52, 140, 60, 52, 120];

interface PlaceLoadingScreenProps {
  title: string;
  query: QueryState<Place>;
}

/** The skeleton or the error, shown in place of a form whose place has not loaded. */
export function PlaceLoadingScreen({ title, query }: PlaceLoadingScreenProps): React.JSX.Element {
  return (
    <Screen background="cardBackground">
      <StackHeader title={title} backIcon="close" buttonVariant="tonal" />
      <QueryBoundary
        query={query}
        skeleton={
          <View style={styles.fields}>
            {FIELD_HEIGHTS.map((height, index) => (
              <View key={index} style={styles.field}>
                <Skeleton width={96} height={14} />
                <Skeleton height={height} radius={16} />
              </View>
            ))}
          </View>
        }
      >
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingHorizontal: 20, paddingTop: 12 },
  field: { gap: 8 },
});
