import type { Context } from '../../context.js';
import { pingDatabase } from './health.repository.js';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await pingDatabase(context.database);
  return { status: 'ok' };
}
