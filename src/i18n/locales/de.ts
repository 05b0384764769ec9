import achievements from './de/achievements.json';
import auth from './de/auth.json';
import comments from './de/comments.json';
import common from './de/common.json';
import discover from './de/discover.json';
import feed from './de/feed.json';
import legal from './de/legal.json';
import map from './de/map.json';
import navigation from './de/navigation.json';
import notifications from './de/notifications.json';
import onboarding from './de/onboarding.json';
import paywall from './de/paywall.json';
import place from './de/place.json';
import placeDetail from './de/placeDetail.json';
import profile from './de/profile.json';
import regions from './de/regions.json';
import report from './de/report.json';
import review from './de/review.json';
import saved from './de/saved.json';
import search from './de/search.json';
import sharedPlace from './de/sharedPlace.json';
import submissions from './de/submissions.json';
import submit from './de/submit.json';
import tours from './de/tours.json';
import viewer from './de/viewer.json';

export const de = {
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
