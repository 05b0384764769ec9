import achievements from './cs/achievements.json';
import auth from './cs/auth.json';
import comments from './cs/comments.json';
import common from './cs/common.json';
import discover from './cs/discover.json';
import feed from './cs/feed.json';
import legal from './cs/legal.json';
import map from './cs/map.json';
import navigation from './cs/navigation.json';
import notifications from './cs/notifications.json';
import onboarding from './cs/onboarding.json';
import paywall from './cs/paywall.json';
import place from './cs/place.json';
import placeDetail from './cs/placeDetail.json';
import profile from './cs/profile.json';
import regions from './cs/regions.json';
import report from './cs/report.json';
import review from './cs/review.json';
import saved from './cs/saved.json';
import search from './cs/search.json';
import sharedPlace from './cs/sharedPlace.json';
import submissions from './cs/submissions.json';
import submit from './cs/submit.json';
import tours from './cs/tours.json';
import viewer from './cs/viewer.json';

export const cs = {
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
