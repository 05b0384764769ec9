import achievements from './ru/achievements.json';
import auth from './ru/auth.json';
import comments from './ru/comments.json';
import common from './ru/common.json';
import discover from './ru/discover.json';
import feed from './ru/feed.json';
import legal from './ru/legal.json';
import map from './ru/map.json';
import navigation from './ru/navigation.json';
import notifications from './ru/notifications.json';
import onboarding from './ru/onboarding.json';
import paywall from './ru/paywall.json';
import place from './ru/place.json';
import placeDetail from './ru/placeDetail.json';
import profile from './ru/profile.json';
import regions from './ru/regions.json';
import report from './ru/report.json';
import review from './ru/review.json';
import saved from './ru/saved.json';
import search from './ru/search.json';
import sharedPlace from './ru/sharedPlace.json';
import submissions from './ru/submissions.json';
import submit from './ru/submit.json';
import tours from './ru/tours.json';
import viewer from './ru/viewer.json';

export const ru = {
  achievements,
  auth,
  comments,
  common,
  discover,
  feed,
  legal,
  map,
  navigation,
  notifications,
  onboarding,
  paywall,
  place,
  placeDetail,
  profile,
  regions,
  report,
  review,
  saved,
  search,
  sharedPlace,
  submissions,
  submit,
  tours,
  viewer,
};
