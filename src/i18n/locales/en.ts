import achievements from './en/achievements.json';
import auth from './en/auth.json';
import comments from './en/comments.json';
import common from './en/common.json';
import discover from './en/discover.json';
import feed from './en/feed.json';
import legal from './en/legal.json';
import map from './en/map.json';
import navigation from './en/navigation.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import place from './en/place.json';
import placeDetail from './en/placeDetail.json';
import profile from './en/profile.json';
import regions from './en/regions.json';
import report from './en/report.json';
import review from './en/review.json';
import saved from './en/saved.json';
import search from './en/search.json';
import sharedPlace from './en/sharedPlace.json';
import submissions from './en/submissions.json';
import submit from './en/submit.json';
import tours from './en/tours.json';
import viewer from './en/viewer.json';

export const en = {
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
