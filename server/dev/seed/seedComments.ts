import sql from 'sql-template-tag';
import type { Context } from '../../src/context.js';
import { languageSchema } from '../../src/i18n/language.js';
import { SEED_THREADS, type SeedComment, type SeedThread } from './data/comments.js';
import { FEATURED_PLACES } from './data/featuredPlaces.js';
import { FRENCH_PLACE } from './data/frenchPlace.js';
import { SEED_MEMBERS } from './data/members.js';
import { insertRows } from './insertRows.js';
import { getSeedId } from './seedIds.js';
import { getPastDate } from './seedValues.js';

export function getSeedCommentId(threadKey: string, replyIndex?: number): string {
  return getSeedId(`comment:${threadKey}:${replyIndex ?? 'parent'}`);
}

function createAuthoredColumns({ author, ageHours, texts }: SeedComment): object {
  const lang = languageSchema.parse(SEED_MEMBERS[author].language);
  return {
    user_id: SEED_MEMBERS[author].id,
    lang,
    body: texts[lang],
    created_at: getPastDate(ageHours / 24),
  };
}

function createThreadRows([key, thread]: [string, SeedThread]): object[] {
  const parent = {
    id: getSeedCommentId(key),
    place_id: FEATURED_PLACES[thread.place].id,
    parent_id: null,
    kind: thread.isQuestion ? 'question' : 'comment',
    ...createAuthoredColumns(thread),
  };
  const replies = (thread.replies ?? []).map((reply, index) => ({
    ...parent,
    id: getSeedCommentId(key, index),
    parent_id: parent.id,
    kind: 'comment',
    ...createAuthoredColumns(reply),
  }));
  return [parent, ...replies];
}

export function seedComments(context: Context): Promise<void> {
  return insertRows(context, 'comment', Object.entries(SEED_THREADS).flatMap(createThreadRows));
}

export async function seedFrenchPlace({ database }: Context): Promise<void> {
  const { id, description, history } = FRENCH_PLACE;
  await database.queryRows(sql`
    UPDATE place
    SET description = ${description.fr}, description_lang = 'fr', history = ${history.fr}, history_lang = 'fr'
    WHERE id = ${id}`);
}
