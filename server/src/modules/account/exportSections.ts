export interface ExportSection {
  table: string;
  /** The column that refers to the member. */
  userColumn: string;
  /** An SQL select list. The export adds a name for a `place_id`, and a URL for a `media_id`. */
  columns: string;
}

const DECISION_COLUMNS = 'status, reviewed_at, reject_reason, reject_note, created_at';

/** The content of the data export, by key. A test requires a decision on each reference to `app_user`. */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  account: {
    table: 'app_user',
    userColumn: 'id',
    columns: `id, email, display_name, avatar_media_id AS media_id, language, role, xp, invite_code,
      terms_accepted_at, suspended_at, created_at`,
  },
  sessions: {
    table: 'session',
    userColumn: 'user_id',
    columns:
      'created_at, ARRAY(SELECT apns_token FROM push_device WHERE session_id = session.id) AS push_tokens',
  },
  subscriptions: {
    table: 'subscription',
    userColumn: 'user_id',
    columns: 'store, store_subscription_id, plan_id, status, expires_at, created_at',
  },
  acceptedInvite: { table: 'accepted_invite', userColumn: 'user_id', columns: 'inviter_id, created_at' },
  invitedMembers: { table: 'accepted_invite', userColumn: 'inviter_id', columns: 'created_at' },
  blocks: { table: 'user_block', userColumn: 'user_id', columns: 'blocked_user_id, created_at' },
  places: {
    table: 'place',
    userColumn: 'submitted_by',
    columns: `id, name, category_id, condition, lat, lng, description, history, year_abandoned, ${DECISION_COLUMNS}`,
  },
  photoSubmissions: {
    table: 'photo_submission',
    userColumn: 'user_id',
    columns: `id, place_id, ${DECISION_COLUMNS}`,
  },
  photos: {
    table: 'photo',
    userColumn: 'user_id',
    columns: 'id, place_id, media_id, taken_year, status, created_at',
  },
  uploads: { table: 'media', userColumn: 'user_id', columns: 'id AS media_id, width, height, created_at' },
  suggestedUpdates: {
    table: 'place_update',
    userColumn: 'user_id',
    columns: `id, place_id, changes, note, ${DECISION_COLUMNS}`,
  },
  comments: {
    table: 'comment',
    userColumn: 'user_id',
    columns: 'id, place_id, parent_id, kind, body, lang, hidden, created_at',
  },
  ratings: { table: 'rating', userColumn: 'user_id', columns: 'place_id, stars, updated_at' },
  markedPlaces: { table: 'place_mark', userColumn: 'user_id', columns: 'place_id, type, created_at' },
  tours: {
    table: 'tour',
    userColumn: 'owner_id',
    columns: `id, title, theme, invite_code, created_at,
      ARRAY(SELECT place_id FROM tour_place WHERE tour_id = tour.id ORDER BY position) AS place_ids`,
  },
  joinedTours: { table: 'tour_member', userColumn: 'user_id', columns: 'tour_id, joined_at' },
  xp: {
    table: 'xp_entry',
    userColumn: 'user_id',
    columns: 'source_type, source_id, amount, is_reversed, created_at',
  },
  badges: { table: 'user_badge', userColumn: 'user_id', columns: 'badge_id, earned_at' },
  notifications: {
    table: 'notification',
    userColumn: 'user_id',
    columns: 'type, target_id, place_id, is_read, dismissed, created_at',
  },
  disabledNotificationTypes: { table: 'disabled_notification_type', userColumn: 'user_id', columns: 'type' },
  reports: { table: 'report', userColumn: 'reporter_id', columns: 'reason, note, created_at' },
  reviewActions: {
    table: 'audit_entry',
    userColumn: 'reviewer_id',
    columns: 'action, target_id, created_at',
  },
};
