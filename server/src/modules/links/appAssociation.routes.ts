import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { defineRoute } from '../../http/defineRoute.js';

const LINK_PATHS = ['/p/*', '/t/*', '/i/*'];

export const appAssociationRoutes = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAppSiteAssociation',
    summary: 'Lets iOS open links in the app',
    access: 'public',
    response: z.record(z.string(), z.unknown()),
    async handler({ context: { config } }) {
      if (!config.APPLE_TEAM_ID) {
        throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
      }
      const appIDs = [`${config.APPLE_TEAM_ID}.${config.STORE_APP_ID}`];
      return { applinks: { details: [{ appIDs, components: LINK_PATHS.map(path => ({ '/': path })) }] } };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssetLinks',
    summary: 'Lets Android open links in the app',
    access: 'public',
    response: z.array(z.record(z.string(), z.unknown())),
    async handler({ context: { config } }) {
      if (!config.ANDROID_CERTIFICATE_FINGERPRINTS) {
        throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set');
      }
      const target = {
        namespace: 'android_app',
        package_name: config.STORE_APP_ID,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  }),
];
