import { resolve } from 'node:path';
import { Command } from 'commander';
import type { z } from 'zod';
import { languageSchema, type Language } from '../../i18n/language.js';
import { IMPORT_FIELDS, type ImportField } from '../../modules/import/columns.js';
import {
  mappingEntrySchema,
  rowConditionSchema,
  sourceCreditSchema,
  type ImportOptions,
} from '../../modules/import/import.schemas.js';
import { importPlaces } from '../../modules/import/import.service.js';
import type { RowCondition } from '../../modules/import/rowFilter.js';
import {
  categoryIdSchema,
  conditionSchema,
  type CategoryId,
  type Condition,
} from '../../modules/places/places.schemas.js';
import { createArgumentParser, runWithDatabase } from '../commandSupport.js';
import { createImportPrinter, formatImportSummary } from '../importOutput.js';

interface CommandOptions {
  category: CategoryId;
  source: string;
  condition: Condition;
  language: Language;
  encoding: string;
  map?: [ImportField, string][];
  where?: RowCondition[];
  approve?: boolean;
  proOnly?: boolean;
  dryRun?: boolean;
  verbose?: boolean;
}

export function createImportPlacesCommand(): Command {
  return new Command('import-places')
    .description('import places from a CSV, GeoJSON, KML or GPX file')
    .argument('<file>', 'the file; its extension selects the format')
    .requiredOption(
      '--category <id>',
      categoryIdSchema.options.join(', '),
      createArgumentParser(categoryIdSchema),
    )
    .requiredOption(
      '--source <text>',
      'the credit shown on each place',
      createArgumentParser(sourceCreditSchema),
    )
    .option('--approve', 'publish the places without review')
    .option('--dry-run', 'report what would happen and write nothing')
    .option(
      '--map <field=column>',
      `repeatable; the fields are ${IMPORT_FIELDS.join(', ')}`,
      createListParser(mappingEntrySchema),
    )
    .option(
      '--where <column=value>',
      'keep matching rows; repeatable; also column!=value and column=a|b',
      createListParser(rowConditionSchema),
    )
    .option(
      '--condition <id>',
      conditionSchema.options.join(', '),
      createArgumentParser(conditionSchema),
      'decaying',
    )
    .option('--language <code>', 'of texts too short to detect', createArgumentParser(languageSchema), 'en')
    .option('--encoding <name>', 'of the file, such as windows-1252 or utf-16le', 'utf-8')
    .option('--pro-only', 'reserve the places for Pro members')
    .option('--verbose', 'print each place as it was read')
    .action(runImport);
}

function createListParser<Value>(schema: z.ZodType<Value>): (argument: string, values?: Value[]) => Value[] {
  return (argument, values = []) => [...values, createArgumentParser(schema)(argument)];
}

async function runImport(file: string, commandOptions: CommandOptions): Promise<void> {
  const options: ImportOptions = {
    // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
    filePath: resolve(process.env.INIT_CWD ?? '.', file),
    encoding: commandOptions.encoding,
    mapping: Object.fromEntries(commandOptions.map ?? []),
    conditions: commandOptions.where ?? [],
    sourceCredit: commandOptions.source,
    categoryId: commandOptions.category,
    condition: commandOptions.condition,
    language: commandOptions.language,
    isProOnly: commandOptions.proOnly ?? false,
    shouldApprove: commandOptions.approve ?? false,
    isDryRun: commandOptions.dryRun ?? false,
  };
  const printer = createImportPrinter(commandOptions.verbose ?? false);
  const summary = await runWithDatabase(database => importPlaces(database, options, printer));
  console.log(formatImportSummary(summary, options));
}
