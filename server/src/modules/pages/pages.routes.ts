import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { z } from 'zod';
import { defineFileRoute } from '../../http/defineRoute.js';
import { DAY_SECONDS } from '../../utils/duration.js';

const ASSET_DIRECTORY = new URL('../../../assets/pages/', import.meta.url);

export const pageRoutes = [
  defineFileRoute({
    method: 'get',
    path: '/pages/:fileName',
    operationId: 'getPageAsset',
    summary: 'Returns the style sheet or an image of the web pages',
    access: 'public',
    params: z.object({ fileName: z.enum(['page.css', 'logo.svg', 'preview.jpg']) }),
    contentType: 'application/octet-stream',
    handler: async ({ params: { fileName } }) => ({
      body: await readFile(new URL(fileName, ASSET_DIRECTORY)),
      contentType: extname(fileName),
      headers: { 'Cache-Control': `public, max-age=${DAY_SECONDS}` },
    }),
  }),
];
