import { pagedApi } from '../generatedPagedApi';

pagedApi.enhanceEndpoints({
  endpoints: {
    getMap: { providesTags: ['PlaceLists'] },
    queryMap: { providesTags: ['PlaceLists'] },
    listMapPlaces: { providesTags: ['PlaceLists'] },
    searchPlaces: { providesTags: ['PlaceLists'] },
    listMarkedPlacesPages: { providesTags: ['PlaceLists', 'PlaceMarks'] },
    // A rating invalidates PlaceLists.
    getOwnPlaceFields: { providesTags: ['PlaceLists', 'PlaceMarks'] },
    listVisitedPlaceIds: { providesTags: ['PlaceMarks'] },
  },
});
