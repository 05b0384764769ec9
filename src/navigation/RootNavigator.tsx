import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ScreenOverlays } from '../components/layout/ScreenOverlays';
import { AchievementsScreen } from '../screens/achievements/AchievementsScreen';
import { BadgeCelebrationScreen } from '../screens/achievements/BadgeCelebrationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CommentsScreen } from '../screens/comments/CommentsScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SafetyNoticeScreen } from '../screens/onboarding/SafetyNoticeScreen';
import { PaywallScreen } from '../screens/pro/PaywallScreen';
import { SubscriptionScreen } from '../screens/pro/SubscriptionScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { AuditLogScreen } from '../screens/review/AuditLogScreen';
import { ReviewDetailScreen } from '../screens/review/ReviewDetailScreen';
import { ReviewQueueScreen } from '../screens/review/ReviewQueueScreen';
import { RevisePlaceScreen } from '../screens/review/RevisePlaceScreen';
import { BlockedMembersScreen } from '../screens/profile/BlockedMembersScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { MemberProfileScreen } from '../screens/profile/MemberProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { DrawRegionScreen } from '../screens/regions/DrawRegionScreen';
import { OfflineRegionsScreen } from '../screens/regions/OfflineRegionsScreen';
import { SavedPlacesScreen } from '../screens/saved/SavedPlacesScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { PlaceDetailScreen } from '../screens/place/PlaceDetailScreen';
import { SharedPlaceScreen } from '../screens/sharedPlace/SharedPlaceScreen';
import { MySubmissionsScreen } from '../screens/submissions/MySubmissionsScreen';
import { AddPhotosScreen } from '../screens/submit/AddPhotosScreen';
import { SubmitPlaceScreen } from '../screens/submit/SubmitPlaceScreen';
import { SuggestUpdateScreen } from '../screens/submit/SuggestUpdateScreen';
import { PhotoViewerScreen } from '../screens/viewer/PhotoViewerScreen';
import { ThenAndNowScreen } from '../screens/viewer/ThenAndNowScreen';
import { AddToTourScreen } from '../screens/tours/AddToTourScreen';
import { AddTourPlacesScreen } from '../screens/tours/AddTourPlacesScreen';
import { EditTourScreen } from '../screens/tours/EditTourScreen';
import { JoinTourScreen } from '../screens/tours/JoinTourScreen';
import { NewTourScreen } from '../screens/tours/NewTourScreen';
import { TourDetailScreen } from '../screens/tours/TourDetailScreen';
import { TourMapScreen } from '../screens/tours/TourMapScreen';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/sessionSlice';
import { selectIsOnboarded } from '../store/settingsSlice';
import { DrawerNavigator } from './drawer/DrawerNavigator';
import { getPresentationOptions } from './getPresentationOptions';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For screens with horizontal swipes. From iOS 26, the back gesture otherwise starts anywhere. */
const EDGE_BACK_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

function renderScreenLayout({ children }: { children: ReactNode }): React.JSX.Element {
  return <ScreenOverlays>{children}</ScreenOverlays>;
}

export function RootNavigator(): React.JSX.Element {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const userId = useAppSelector(selectUserId);
  return (
    <Stack.Navigator
      initialRouteName={isOnboarded ? 'Main' : 'Onboarding'}
      screenLayout={renderScreenLayout}
      screenOptions={({ route, navigation }) => ({
        headerShown: false,
        ...getPresentationOptions(route, navigation.getState().routes),
      })}
    >
      <Stack.Screen name="Comments" component={CommentsScreen} />
      <Stack.Screen name="DrawRegion" component={DrawRegionScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Main" component={DrawerNavigator} />
      <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
      <Stack.Screen name="OfflineRegions" component={OfflineRegionsScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: 'none' }} />
      <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
      <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
      <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="SharedPlace" component={SharedPlaceScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen
        name="ThenAndNow"
        component={ThenAndNowScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />

      {/* These screens close when the account changes. Their drafts stay with the account that wrote them. */}
      <Stack.Group navigationKey={userId ?? undefined}>
        <Stack.Screen name="Achievements" component={AchievementsScreen} />
        <Stack.Screen name="AddPhotos" component={AddPhotosScreen} />
        <Stack.Screen name="AddToTour" component={AddToTourScreen} />
        <Stack.Screen name="AddTourPlaces" component={AddTourPlacesScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="BadgeCelebration" component={BadgeCelebrationScreen} />
        <Stack.Screen name="EditTour" component={EditTourScreen} />
        <Stack.Screen name="JoinTour" component={JoinTourScreen} getId={({ params }) => params?.code} />
        <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
        <Stack.Screen name="NewTour" component={NewTourScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} options={EDGE_BACK_OPTIONS} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} options={EDGE_BACK_OPTIONS} />
        <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
        <Stack.Screen name="RevisePlace" component={RevisePlaceScreen} options={EDGE_BACK_OPTIONS} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="SubmitPlace" component={SubmitPlaceScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="SuggestUpdate" component={SuggestUpdateScreen} />
        <Stack.Screen name="TourDetail" component={TourDetailScreen} />
        <Stack.Screen name="TourMap" component={TourMapScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
