import type { Route } from './http/route.js';
import { accountRoutes } from './modules/account/account.routes.js';
import { deletionPageRoutes } from './modules/account/deletionPages.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { badgeRoutes } from './modules/badges/badges.routes.js';
import { billingRoutes } from './modules/billing/billing.routes.js';
import { blockRoutes } from './modules/blocks/blocks.routes.js';
import { challengeRoutes } from './modules/challenges/challenges.routes.js';
import { commentRoutes } from './modules/comments/comments.routes.js';
import { discoverRoutes } from './modules/discover/discover.routes.js';
import { feedRoutes } from './modules/feed/feed.routes.js';
import { healthRoutes } from './modules/health/health.routes.js';
import { appAssociationRoutes } from './modules/links/appAssociation.routes.js';
import { landingPageRoutes } from './modules/links/landingPages.routes.js';
import { inviteRoutes } from './modules/invites/invites.routes.js';
import { legalRoutes } from './modules/legal/legal.routes.js';
import { mapRoutes } from './modules/map/map.routes.js';
import { markRoutes } from './modules/marks/marks.routes.js';
import { mediaRoutes } from './modules/media/media.routes.js';
import { memberRoutes } from './modules/members/members.routes.js';
import { notificationRoutes } from './modules/notifications/notifications.routes.js';
import { pageRoutes } from './modules/pages/pages.routes.js';
import { placeRoutes } from './modules/places/places.routes.js';
import { pushRoutes } from './modules/push/push.routes.js';
import { ratingRoutes } from './modules/ratings/ratings.routes.js';
import { regionRoutes } from './modules/regions/regions.routes.js';
import { reportRoutes } from './modules/reports/reports.routes.js';
import { reviewDecisionRoutes } from './modules/review/reviewDecision.routes.js';
import { reviewQueueRoutes } from './modules/review/reviewQueue.routes.js';
import { searchRoutes } from './modules/search/search.routes.js';
import { submissionRoutes } from './modules/submissions/submissions.routes.js';
import { tileRoutes } from './modules/tiles/tiles.routes.js';
import { tourRoutes } from './modules/tours/tours.routes.js';
import { translationRoutes } from './modules/translations/translations.routes.js';
import { userRoutes } from './modules/users/users.routes.js';
import { leaderboardRoutes } from './modules/xp/leaderboard.routes.js';

export const routes: Route[] = [
  accountRoutes,
  appAssociationRoutes,
  deletionPageRoutes,
  authRoutes,
  badgeRoutes,
  billingRoutes,
  blockRoutes,
  challengeRoutes,
  commentRoutes,
  discoverRoutes,
  feedRoutes,
  healthRoutes,
  landingPageRoutes,
  inviteRoutes,
  legalRoutes,
  mapRoutes,
  markRoutes,
  mediaRoutes,
  memberRoutes,
  notificationRoutes,
  pageRoutes,
  placeRoutes,
  pushRoutes,
  ratingRoutes,
  regionRoutes,
  reportRoutes,
  reviewDecisionRoutes,
  reviewQueueRoutes,
  searchRoutes,
  submissionRoutes,
  tileRoutes,
  tourRoutes,
  translationRoutes,
  userRoutes,
  leaderboardRoutes,
].flat();
