import { defineRoute } from '../../http/defineRoute.js';
import { dataExportSchema } from './account.schemas.js';
import { deleteAccount } from './deletion.service.js';
import { exportData, MAX_SECTION_ROW_COUNT } from './export.service.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportData',
    summary: `Returns what is stored about the member, up to ${MAX_SECTION_ROW_COUNT} rows per section`,
    access: 'member',
    response: dataExportSchema,
    handler: ({ context, viewer }) => exportData(context, viewer),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: 'Deletes the account and its content. Approved places stay without an author',
    access: 'member',
    handler: ({ context, viewer }) => deleteAccount(context, viewer.userId),
  }),
];
