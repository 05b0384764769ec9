import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { createInbox } from './inbox.js';
import { getDevelopmentConfig, INBOX_PORT, LOOPBACK_HOST, PREVIEW_ORIGINS, SMTP_PORT } from './settings.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';
import { createTestAccountRouter } from './testAccounts.js';

const inbox = createInbox();
inbox.smtpServer.listen(SMTP_PORT, LOOPBACK_HOST);

const { context } = await startDevelopmentServer(getDevelopmentConfig());

// These routes sign anyone in, so they have a loopback port of their own and are not part of the API.
const toolsApp = express().use(
  cors({ origin: PREVIEW_ORIGINS }),
  express.json(),
  inbox.router,
  createTestAccountRouter(context),
);
await once(toolsApp.listen(INBOX_PORT, LOOPBACK_HOST), 'listening');
