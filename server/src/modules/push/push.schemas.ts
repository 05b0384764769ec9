import { z } from 'zod';

export const pushDeviceSchema = z
  .object({
    apnsToken: z
      .string()
      .regex(/^[0-9a-fA-F]{32,400}$/)
      .toLowerCase(),
  })
  .meta({ id: 'PushDevice' });

export const pushRegistrationSchema = z
  .object({ hasRemotePush: z.boolean().describe('False if the server has no APNs key') })
  .meta({ id: 'PushRegistration' });

export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
