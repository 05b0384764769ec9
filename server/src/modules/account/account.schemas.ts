import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';

export const dataExportSchema = z
  .object({
    exportedAt: timestampSchema,
    truncatedSections: z.array(z.string()).describe('The keys of `sections` that exceed the row limit'),
    sections: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.infer<typeof dataExportSchema>;
