import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BadgeId, ReportTargetType, ReviewItemType, DiscoverPhoto } from '../api/generatedApi';
import type { Rectangle } from '../components/viewer/geometry';
import type { BoundingBox, Coordinates } from '../services/geo';

/** The action that prompted sign-in. It selects the text of the sign-in sheet. */
export type SignInReason =
  | 'general'
  | 'onboarding'
  | 'expired'
  | 'invite'
  | 'rate'
  | 'comment'
  | 'submit'
  | 'addPhotos'
  | 'suggestUpdate'
  | 'save'
  | 'tour'
  | 'report'
  | 'feed'
  | 'notifications'
  | 'achievements'
  | 'pro';

/** The locked feature that opened the paywall. Its benefit is listed first. */
export type PaywallTrigger = 'general' | 'lockedPlace' | 'satellite' | 'filters' | 'offlineRegions' | 'tours';

/** Selects the list of own or of joined tours. */
export type TourRole = 'owner' | 'member';

export type LegalDocument = 'terms' | 'privacy' | 'contact';

/** The camera target of the map. With `placeId`, that place is selected. */
export interface MapFocus extends Coordinates {
  zoom?: number;
  placeId?: string;
}

export type TabParamList = {
  /** `sheet` replaces whichever sheet is open. */
  Map: { focus?: MapFocus; sheet?: 'filters' | 'none' } | undefined;
  Discover: undefined;
  Feed: undefined;
  Tours: { role?: TourRole } | undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  SignIn: { reason: SignInReason };
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  Search: undefined;
  SavedPlaces: undefined;
  PlaceDetail: { placeId: string };
  /** `origin` is in window coordinates. `preview` is shown until the place has loaded. */
  PhotoViewer: { placeId: string; photoId: string; origin?: Rectangle; preview?: DiscoverPhoto };
  ThenAndNow: { placeId: string; photoId?: string };
  Comments: { placeId: string; commentId?: string; isComposing?: boolean };
  SubmitPlace: { placeId?: string; queueEntryId?: string } | undefined;
  AddPhotos: { placeId: string; queueEntryId?: string };
  SuggestUpdate: { placeId: string; queueEntryId?: string };
  /** `submissionId` is listed first and highlighted. */
  MySubmissions: { submissionId?: string } | undefined;
  Report: { targetType: ReportTargetType; targetId: string };
  AddToTour: { placeId: string };
  /** With `placeId`, the new tour starts with that place. */
  NewTour: { placeId?: string } | undefined;
  EditTour: { tourId: string; title: string; theme: string };
  TourDetail: { tourId: string };
  TourMap: { tourId: string };
  AddTourPlaces: { tourId: string };
  JoinTour: { code?: string } | undefined;
  /** `lockedCount` is the number of locked places in the area that the member is viewing. */
  Paywall: { trigger: PaywallTrigger; lockedCount?: number };
  Subscription: undefined;
  OfflineRegions: undefined;
  DrawRegion: { bbox?: BoundingBox; name?: string } | undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  /** `badgeId` opens that badge's sheet. */
  Achievements: { badgeId?: BadgeId } | undefined;
  BadgeCelebration: { badgeIds: BadgeId[] };
  Profile: undefined;
  EditProfile: undefined;
  BlockedMembers: undefined;
  DeleteAccount: undefined;
  MemberProfile: { userId: string };
  ReviewQueue: undefined;
  /** `queueType` is the filter of the queue from which the next item is taken. */
  ReviewDetail: { itemType: ReviewItemType; itemId: string; queueType?: ReviewItemType };
  RevisePlace: { placeId: string };
  AuditLog: undefined;
  SharedPlace: { placeId: string };
  Language: undefined;
  SafetyNotice: undefined;
  Legal: { document: LegalDocument };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Main'>
>;

// Types `useNavigation()` in every component.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
