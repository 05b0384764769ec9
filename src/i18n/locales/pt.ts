import achievements from './pt/achievements.json';
import auth from './pt/auth.json';
import comments from './pt/comments.json';
import common from './pt/common.json';
import discover from './pt/discover.json';
import feed from './pt/feed.json';
import legal from './pt/legal.json';
import map from './pt/map.json';
import navigation from './pt/navigation.json';
import notifications from './pt/notifications.json';
import onboarding from './pt/onboarding.json';
import paywall from './pt/paywall.json';
import place from './pt/place.json';
import placeDetail from './pt/placeDetail.json';
import profile from './pt/profile.json';
import regions from './pt/regions.json';
import report from './pt/report.json';
import review from './pt/review.json';
import saved from './pt/saved.json';
import search from './pt/search.json';
import sharedPlace from './pt/sharedPlace.json';
import submissions from './pt/submissions.json';
import submit from './pt/submit.json';
import tours from './pt/tours.json';
import viewer from './pt/viewer.json';

export const pt = {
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
