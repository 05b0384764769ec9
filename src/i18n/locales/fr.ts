import achievements from './fr/achievements.json';
import auth from './fr/auth.json';
import comments from './fr/comments.json';
import common from './fr/common.json';
import discover from './fr/discover.json';
import feed from './fr/feed.json';
import legal from './fr/legal.json';
import map from './fr/map.json';
import navigation from './fr/navigation.json';
import notifications from './fr/notifications.json';
import onboarding from './fr/onboarding.json';
import paywall from './fr/paywall.json';
import place from './fr/place.json';
import placeDetail from './fr/placeDetail.json';
import profile from './fr/profile.json';
import regions from './fr/regions.json';
import report from './fr/report.json';
import review from './fr/review.json';
import saved from './fr/saved.json';
import search from './fr/search.json';
import sharedPlace from './fr/sharedPlace.json';
import submissions from './fr/submissions.json';
import submit from './fr/submit.json';
import tours from './fr/tours.json';
import viewer from './fr/viewer.json';

export const fr = {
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
