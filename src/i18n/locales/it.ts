import achievements from './it/achievements.json';
import auth from './it/auth.json';
import comments from './it/comments.json';
import common from './it/common.json';
import discover from './it/discover.json';
import feed from './it/feed.json';
import legal from './it/legal.json';
import map from './it/map.json';
import navigation from './it/navigation.json';
import notifications from './it/notifications.json';
import onboarding from './it/onboarding.json';
import paywall from './it/paywall.json';
import place from './it/place.json';
import placeDetail from './it/placeDetail.json';
import profile from './it/profile.json';
import regions from './it/regions.json';
import report from './it/report.json';
import review from './it/review.json';
import saved from './it/saved.json';
import search from './it/search.json';
import sharedPlace from './it/sharedPlace.json';
import submissions from './it/submissions.json';
import submit from './it/submit.json';
import tours from './it/tours.json';
import viewer from './it/viewer.json';

export const it = {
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
