import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Invalidating a type without an `id` refetches every query that provides that type. */
const TAG_TYPES = [
  'Achievements',
  'Blocks',
  'Comments',
  'Discover',
  'Feed',
  'Member',
  'Notifications',
  'Place',
  'PlaceLists',
  'PlaceMarks',
  'ReviewQueue',
  'Submissions',
  'Subscription',
  'Tour',
  'TourLists',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

/** The generated files inject the endpoints, and `cacheTags/` connects them to the tags. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
