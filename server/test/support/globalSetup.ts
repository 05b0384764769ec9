import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = getDatabaseUrl(`vestige_test_template_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
