import achievements from './nl/achievements.json';
import auth from './nl/auth.json';
import comments from './nl/comments.json';
import common from './nl/common.json';
import discover from './nl/discover.json';
import feed from './nl/feed.json';
import legal from './nl/legal.json';
import map from './nl/map.json';
import navigation from './nl/navigation.json';
import notifications from './nl/notifications.json';
import onboarding from './nl/onboarding.json';
import paywall from './nl/paywall.json';
import place from './nl/place.json';
import placeDetail from './nl/placeDetail.json';
import profile from './nl/profile.json';
import regions from './nl/regions.json';
import report from './nl/report.json';
import review from './nl/review.json';
import saved from './nl/saved.json';
import search from './nl/search.json';
import sharedPlace from './nl/sharedPlace.json';
import submissions from './nl/submissions.json';
import submit from './nl/submit.json';
import tours from './nl/tours.json';
import viewer from './nl/viewer.json';

export const nl = {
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
