import { z } from 'zod';
import { languageSchema } from '../../i18n/language.js';
import { emailSchema, userSchema } from '../users/users.schemas.js';

export const signInCodeInputSchema = z
  .object({
    email: emailSchema,
    language: languageSchema.default('en').describe('The language of the mail, and of a new account'),
  })
  .meta({ id: 'SignInCodeInput' });

export const verifyCodeInputSchema = signInCodeInputSchema
  .extend({
    code: z
      .string()
      .overwrite(code => code.replace(/\s/g, ''))
      .length(6)
      .regex(/^\d+$/),
  })
  .meta({ id: 'VerifyCodeInput' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export type SignInCodeInput = z.infer<typeof signInCodeInputSchema>;
export type VerifyCodeInput = z.infer<typeof verifyCodeInputSchema>;
export type Session = z.infer<typeof sessionSchema>;
