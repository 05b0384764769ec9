import achievements from './ja/achievements.json';
import auth from './ja/auth.json';
import comments from './ja/comments.json';
import common from './ja/common.json';
import discover from './ja/discover.json';
import feed from './ja/feed.json';
import legal from './ja/legal.json';
import map from './ja/map.json';
import navigation from './ja/navigation.json';
import notifications from './ja/notifications.json';
import onboarding from './ja/onboarding.json';
import paywall from './ja/paywall.json';
import place from './ja/place.json';
import placeDetail from './ja/placeDetail.json';
import profile from './ja/profile.json';
import regions from './ja/regions.json';
import report from './ja/report.json';
import review from './ja/review.json';
import saved from './ja/saved.json';
import search from './ja/search.json';
import sharedPlace from './ja/sharedPlace.json';
import submissions from './ja/submissions.json';
import submit from './ja/submit.json';
import tours from './ja/tours.json';
import viewer from './ja/viewer.json';

export const ja = {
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
