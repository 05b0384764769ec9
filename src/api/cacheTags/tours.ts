import type { TagDescription } from '@reduxjs/toolkit/query';
import type { TagType } from '../baseApi';
import { pagedApi } from '../generatedPagedApi';

function getEditedTags(_tour: unknown, _error: unknown, { id }: { id: string }): TagDescription<TagType>[] {
  return ['TourLists', { type: 'Tour', id }];
}

pagedApi.enhanceEndpoints({
  endpoints: {
    listToursPages: { providesTags: ['TourLists'] },
    getTourCounts: { providesTags: ['TourLists'] },
    getTour: { providesTags: (_tour, _error, { id }) => [{ type: 'Tour', id }] },
    createTour: { invalidatesTags: ['TourLists'] },
    joinTour: { invalidatesTags: tour => (tour ? ['TourLists', { type: 'Tour', id: tour.id }] : []) },
    leaveTour: { invalidatesTags: ['TourLists'] },
    deleteTour: { invalidatesTags: ['TourLists'] },
    changeTour: { invalidatesTags: getEditedTags },
    regenerateTourCode: { invalidatesTags: getEditedTags },
    addTourPlace: { invalidatesTags: getEditedTags },
    removeTourPlace: { invalidatesTags: getEditedTags },
    reorderTour: { invalidatesTags: getEditedTags },
  },
});
