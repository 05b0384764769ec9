import achievements from './pl/achievements.json';
import auth from './pl/auth.json';
import comments from './pl/comments.json';
import common from './pl/common.json';
import discover from './pl/discover.json';
import feed from './pl/feed.json';
import legal from './pl/legal.json';
import map from './pl/map.json';
import navigation from './pl/navigation.json';
import notifications from './pl/notifications.json';
import onboarding from './pl/onboarding.json';
import paywall from './pl/paywall.json';
import place from './pl/place.json';
import placeDetail from './pl/placeDetail.json';
import profile from './pl/profile.json';
import regions from './pl/regions.json';
import report from './pl/report.json';
import review from './pl/review.json';
import saved from './pl/saved.json';
import search from './pl/search.json';
import sharedPlace from './pl/sharedPlace.json';
import submissions from './pl/submissions.json';
import submit from './pl/submit.json';
import tours from './pl/tours.json';
import viewer from './pl/viewer.json';

export const pl = {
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
