import type { Context } from '../../src/context.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { SEED_MEMBERS, type SeedMemberKey } from './data/members.js';
import { SEED_SUBMISSIONS } from './data/submissions.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';
import { getPastDate } from './seedValues.js';

interface SeedReportCase {
  targetType: string;
  targetId: string;
  placeId: string;
  author: SeedMemberKey;
  ageDays: number;
  reports: { reporter: SeedMemberKey; reason: string; note?: string }[];
}

const { stOrla, marrowby, aldenmere, halvorn, velmoor } = FEATURED_PLACES;

const HIDDEN_COMMENT = {
  id: getSeedId('comment:advertisement'),
  place_id: stOrla.id,
  user_id: SEED_MEMBERS.matteo.id,
  body: 'Cheap prints of all these photos in my shop, message me for the link!',
  hidden: true,
  created_at: getPastDate(2.6),
};

const REPORT_CASES: SeedReportCase[] = [
  {
    targetType: 'comment',
    targetId: HIDDEN_COMMENT.id,
    placeId: stOrla.id,
    author: 'matteo',
    ageDays: 2.4,
    reports: [
      { reporter: 'elise', reason: 'spam' },
      { reporter: 'aiko', reason: 'spam' },
      { reporter: 'tomek', reason: 'spam', note: 'One of those photos is mine.' },
    ],
  },
  {
    targetType: 'photo',
    targetId: getSeedId(`photo:${marrowby.id}:1`),
    placeId: marrowby.id,
    author: marrowby.photographers[1],
    ageDays: 1.2,
    reports: [
      { reporter: 'sanne', reason: 'wrong_place', note: 'This looks like the manor across the lake.' },
    ],
  },
  {
    targetType: 'place',
    targetId: aldenmere.id,
    placeId: aldenmere.id,
    author: aldenmere.photographers[0],
    ageDays: 0.2,
    reports: [
      { reporter: 'lucia', reason: 'not_abandoned' },
      {
        reporter: 'vera',
        reason: 'owner_request',
        note: 'Our parish owns the tower and starts repairs in spring.',
      },
    ],
  },
];

const PAST_DECISIONS = [
  {
    action: 'rejectPlace',
    placeId: SEED_SUBMISSIONS.rosenhag.id,
    details: SEED_SUBMISSIONS.rosenhag.rejection,
    ageDays: 6,
  },
  {
    action: 'dismissReport',
    placeId: velmoor.id,
    details: { action: 'dismiss', targetType: 'place' },
    ageDays: 9,
  },
  { action: 'approvePlace', placeId: halvorn.id, details: { version: 1 }, ageDays: 24 },
];

/** Seeds the open reports and a few entries of the audit log. */
export async function seedReports(context: Context): Promise<void> {
  await insertRows(context, 'comment', [HIDDEN_COMMENT]);
  for (const { targetType, targetId, placeId, author, ageDays, reports } of REPORT_CASES) {
    const id = getSeedId(`reportCase:${targetId}`);
    await insertRows(context, 'report_case', [
      {
        id,
        target_type: targetType,
        target_id: targetId,
        place_id: placeId,
        user_id: SEED_MEMBERS[author].id,
        created_at: getPastDate(ageDays),
      },
    ]);
    await insertRows(
      context,
      'report',
      reports.map(({ reporter, reason, note = null }) => ({
        report_case_id: id,
        reporter_id: SEED_MEMBERS[reporter].id,
        reason,
        note,
      })),
    );
  }
  await insertRows(
    context,
    'audit_entry',
    PAST_DECISIONS.map(({ action, placeId, details, ageDays }) => ({
      reviewer_id: SEED_MEMBERS.ruben.id,
      action,
      target_id: placeId,
      place_id: placeId,
      details,
      created_at: getPastDate(ageDays),
    })),
  );
}
