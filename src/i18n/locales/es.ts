import achievements from './es/achievements.json';
import auth from './es/auth.json';
import comments from './es/comments.json';
import common from './es/common.json';
import discover from './es/discover.json';
import feed from './es/feed.json';
import legal from './es/legal.json';
import map from './es/map.json';
import navigation from './es/navigation.json';
import notifications from './es/notifications.json';
import onboarding from './es/onboarding.json';
import paywall from './es/paywall.json';
import place from './es/place.json';
import placeDetail from './es/placeDetail.json';
import profile from './es/profile.json';
import regions from './es/regions.json';
import report from './es/report.json';
import review from './es/review.json';
import saved from './es/saved.json';
import search from './es/search.json';
import sharedPlace from './es/sharedPlace.json';
import submissions from './es/submissions.json';
import submit from './es/submit.json';
import tours from './es/tours.json';
import viewer from './es/viewer.json';

export const es = {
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
