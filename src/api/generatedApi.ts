// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
      query: queryArg => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.signInCodeInput,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyCodeInput,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMap: build.query<GetMapApiResponse, GetMapApiArg>({
      query: queryArg => ({
        url: `/places`,
        params: {
          bbox: queryArg.bbox,
          zoom: queryArg.zoom,
          filters: queryArg.filters,
        },
      }),
    }),
    queryMap: build.query<QueryMapApiResponse, QueryMapApiArg>({
      query: queryArg => ({
        url: `/places/query`,
        method: 'POST',
        body: queryArg.mapQuery,
      }),
    }),
    listMapPlaces: build.query<ListMapPlacesApiResponse, ListMapPlacesApiArg>({
      query: queryArg => ({
        url: `/places/list`,
        method: 'POST',
        body: queryArg.mapListQuery,
      }),
    }),
    getYearHistogram: build.query<GetYearHistogramApiResponse, GetYearHistogramApiArg>({
      query: queryArg => ({
        url: `/places/years`,
        method: 'POST',
        body: queryArg.mapArea,
      }),
    }),
    setPlaceMark: build.mutation<SetPlaceMarkApiResponse, SetPlaceMarkApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/marks/${encodeURIComponent(String(queryArg['type']))}`,
        method: 'PUT',
        body: queryArg.markInput,
      }),
    }),
    listMarkedPlaces: build.query<ListMarkedPlacesApiResponse, ListMarkedPlacesApiArg>({
      query: queryArg => ({
        url: `/me/marks/${encodeURIComponent(String(queryArg['type']))}`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listVisitedPlaceIds: build.query<ListVisitedPlaceIdsApiResponse, ListVisitedPlaceIdsApiArg>({
      query: () => ({ url: `/me/visited-place-ids` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}`,
      }),
    }),
    getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    getPlaceSummary: build.query<GetPlaceSummaryApiResponse, GetPlaceSummaryApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/summary`,
      }),
    }),
    ratePlace: build.mutation<RatePlaceApiResponse, RatePlaceApiArg>({
      query: queryArg => ({
        url: `/places/${encodeURIComponent(String(queryArg.id))}/ratings`,
        method: 'POST',
        body: queryArg.ratingInput,
      }),
    }),
    getTileStyles: build.query<GetTileStylesApiResponse, GetTileStylesApiArg>({
      query: () => ({ url: `/tiles` }),
    }),
    getTile: build.query<GetTileApiResponse, GetTileApiArg>({
      query: queryArg => ({
        url: `/tiles/${encodeURIComponent(String(queryArg.style))}/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: queryArg => ({
        url: `/places/search`,
        params: {
          q: queryArg.q,
        },
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userChanges,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  signInCodeInput: SignInCodeInput;
};
export type VerifySignInCodeApiResponse = /** status 200 Success */ Session;
export type VerifySignInCodeApiArg = {
  verifyCodeInput: VerifyCodeInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetMapApiResponse = /** status 200 Success */ MapMarkers;
export type GetMapApiArg = {
  bbox: string;
  zoom?: number;
  filters?: string;
};
export type QueryMapApiResponse = /** status 200 Success */ MapMarkers;
export type QueryMapApiArg = {
  mapQuery: MapQuery;
};
export type ListMapPlacesApiResponse = /** status 200 Success */ {
  items: ListedPlace[];
  nextCursor: string | null;
};
export type ListMapPlacesApiArg = {
  mapListQuery: MapListQuery;
};
export type GetYearHistogramApiResponse = /** status 200 Success */ YearHistogram;
export type GetYearHistogramApiArg = {
  mapArea: MapArea;
};
export type SetPlaceMarkApiResponse = unknown;
export type SetPlaceMarkApiArg = {
  id: string;
  type: MarkType;
  markInput: MarkInput;
};
export type ListMarkedPlacesApiResponse = /** status 200 Success */ {
  items: ListedPlace[];
  nextCursor: string | null;
};
export type ListMarkedPlacesApiArg = {
  type: MarkType;
  cursor?: string;
  limit?: number;
};
export type ListVisitedPlaceIdsApiResponse = /** status 200 Success */ {
  placeIds: string[];
};
export type ListVisitedPlaceIdsApiArg = void;
export type UploadMediaApiResponse = /** status 200 Success */ Media;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = /** status 200 Success */ string;
export type GetMediaFileApiArg = {
  key: string;
};
export type GetPlaceApiResponse = /** status 200 Success */ Place;
export type GetPlaceApiArg = {
  id: string;
};
export type GetPlaceSummaryApiResponse = /** status 200 Success */ ListedPlace;
export type GetPlaceSummaryApiArg = {
  id: string;
};
export type RatePlaceApiResponse = /** status 200 Success */ RatingSummary;
export type RatePlaceApiArg = {
  id: string;
  ratingInput: RatingInput;
};
export type GetTileStylesApiResponse = /** status 200 Success */ TileStyles;
export type GetTileStylesApiArg = void;
export type GetTileApiResponse = /** status 200 Success */ string;
export type GetTileApiArg = {
  style: 'light' | 'dark' | 'satellite';
  z: number;
  x: number;
  y: number;
  /** The anonymousProToken; required for the satellite style */
  token?: string;
};
export type SearchPlacesApiResponse = /** status 200 Success */ {
  items: PlaceSummary[];
  nextCursor: string | null;
};
export type SearchPlacesApiArg = {
  q: string;
};
export type GetMeApiResponse = /** status 200 Success */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ User;
export type UpdateMeApiArg = {
  userChanges: UserChanges;
};
export type ErrorCode =
  | 'validation'
  | 'unauthorized'
  | 'pro_required'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'rate_limited'
  | 'internal'
  | 'unavailable';
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    /** The cause, by dotted field path */
    fields?: {
      [key: string]: string;
    };
  };
};
export type Language = 'en' | 'de' | 'fr' | 'es' | 'it' | 'pt' | 'nl' | 'pl' | 'cs' | 'ru' | 'ja';
export type SignInCodeInput = {
  email: string;
  /** The language of the mail, and of a new account */
  language?: Language;
};
export type Role = 'member' | 'reviewer';
export type User = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  email: string;
  language: Language;
  role: Role;
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
  isPro: boolean;
  proUntil: string | null;
  /** For Pro members and reviewers */
  anonymousProToken?: string;
  anonymousProTokenExpiresAt?: string;
  inviteCode: string;
  /** False until a new member has chosen a name and accepted the terms */
  termsAccepted: boolean;
  isSuspended: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type VerifyCodeInput = {
  email: string;
  /** The language of the mail, and of a new account */
  language?: Language;
  code: string;
};
export type MapCluster = {
  cellX: number;
  cellY: number;
  lat: number;
  lng: number;
  /** Includes the locked places */
  placeCount: number;
  lockedCount: number;
  categoryCounts: {
    [key: string]: number;
  };
  /** West, south, east and north of an area that holds every member */
  bbox: number[];
};
export type CategoryId =
  | 'industrial'
  | 'medical'
  | 'military'
  | 'transport'
  | 'religious'
  | 'residential'
  | 'leisure'
  | 'civic'
  | 'other';
export type MapPin = {
  cellX: number;
  cellY: number;
  lat: number;
  lng: number;
  id: string;
  categoryId: CategoryId;
  /** A locked pin has an obfuscated position and no name */
  locked: boolean;
  name: string | null;
};
export type MapMarkers = {
  /** Each marker stands for one cell, which is a tile of zoom + 2 */
  zoom: number;
  placeCount: number;
  lockedCount: number;
  clusters: MapCluster[];
  places: MapPin[];
};
export type Condition = 'intact' | 'decaying' | 'ruined' | 'demolished';
export type MapFilters = {
  categoryIds?: CategoryId[];
  conditions?: Condition[];
  minRating?: 3 | 4 | 4.5;
  /** Pro */
  minYear?: number;
  /** Pro */
  maxYear?: number;
  /** Pro */
  minPhotoCount?: number;
  /** Pro */
  radius?: {
    lat: number;
    lng: number;
    kilometers: number;
  };
};
export type MapQuery = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
  /** Rounded down, and lowered if bbox has too many cells. The default follows from bbox */
  zoom?: number;
};
export type PlaceStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn' | 'removed';
export type ImageSource = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
};
export type PlaceSummary = {
  id: string;
  locked: boolean;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
};
export type LockedPlace = {
  id: string;
  locked: true;
  /** Obfuscated */
  lat: number;
  /** Obfuscated */
  lng: number;
  blurhash: string | null;
};
export type ListedPlace = PlaceSummary | LockedPlace;
export type MapListQuery = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
  cursor?: string;
  limit?: number;
};
export type YearHistogram = {
  /** Five years each, up to today. The first holds every year before 1900 */
  buckets: {
    startYear: number;
    placeCount: number;
  }[];
};
export type MapArea = {
  /** west,south,east,north. A west greater than east crosses the antimeridian */
  bbox: string;
  filters?: MapFilters;
  /** Pro: the "not visited" filter */
  excludedPlaceIds?: string[];
};
export type MarkType = 'saved' | 'visited';
export type MarkInput = {
  isMarked: boolean;
};
export type Media = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
};
export type Author = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type PhotoStatus = 'pending' | 'approved' | 'rejected';
export type Photo = {
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  blurhash: string;
  id: string;
  mediaId: string;
  takenYear: number;
  status: PhotoStatus;
  author: Author;
  createdAt: string;
};
export type Place = {
  id: string;
  locked: boolean;
  name: string;
  categoryId: CategoryId;
  condition: Condition;
  lat: number;
  lng: number;
  countryCode: string | null;
  yearAbandoned: number | null;
  proOnly: boolean;
  status: PlaceStatus;
  ratingAvg: number | null;
  ratingCount: number;
  commentCount: number;
  photoCount: number;
  firstPhotoYear: number | null;
  lastPhotoYear: number | null;
  cover: ImageSource | null;
  description: string;
  descriptionLang: Language;
  history: string | null;
  historyLang: Language | null;
  sourceCredit: string | null;
  version: number;
  submittedBy: string | null;
  author: Author | null;
  /** A RejectPreset or free text */
  rejectReason: string | null;
  rejectNote: string | null;
  /** The cover first, then in the order of submission */
  photos: Photo[];
  /** Newest first */
  conditionHistory: {
    condition: Condition;
    recordedAt: string;
  }[];
  ownStars: number | null;
  isSaved: boolean;
  isVisited: boolean;
  createdAt: string;
  updatedAt: string;
};
export type RatingSummary = {
  ratingAvg: number | null;
  ratingCount: number;
};
export type RatingInput = {
  stars: number;
};
export type TileStyle = {
  /** The highest zoom that adds detail */
  maxNativeZoom: number;
  /** The highest zoom that is served; lines and labels stay sharp up to it */
  maxZoom: number;
  attribution: string;
  /** Typical size of a tile of inhabited land, indexed by zoom */
  averageTileBytes: number[];
};
export type TileStyles = {
  light: TileStyle;
  dark: TileStyle;
  satellite: TileStyle;
};
export type UserChanges = {
  displayName?: string;
  language?: Language;
  termsAccepted?: true;
  avatarMediaId?: string | null;
};
export const {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetMapQuery,
  useLazyGetMapQuery,
  useQueryMapQuery,
  useLazyQueryMapQuery,
  useListMapPlacesQuery,
  useLazyListMapPlacesQuery,
  useGetYearHistogramQuery,
  useLazyGetYearHistogramQuery,
  useSetPlaceMarkMutation,
  useListMarkedPlacesQuery,
  useLazyListMarkedPlacesQuery,
  useListVisitedPlaceIdsQuery,
  useLazyListVisitedPlaceIdsQuery,
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useGetPlaceQuery,
  useLazyGetPlaceQuery,
  useGetPlaceSummaryQuery,
  useLazyGetPlaceSummaryQuery,
  useRatePlaceMutation,
  useGetTileStylesQuery,
  useLazyGetTileStylesQuery,
  useGetTileQuery,
  useLazyGetTileQuery,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
} = injectedRtkApi;
