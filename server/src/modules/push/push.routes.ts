import { defineRoute } from '../../http/defineRoute.js';
import { pushDeviceSchema, pushRegistrationSchema } from './push.schemas.js';
import { registerPushDevice } from './push.service.js';

export const pushRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/push-device',
    operationId: 'registerPushDevice',
    summary: 'Sends notifications to this APNs token until the session ends',
    access: 'member',
    body: pushDeviceSchema,
    response: pushRegistrationSchema,
    handler: ({ context, viewer, body }) => registerPushDevice(context, viewer, body.apnsToken),
  }),
];
