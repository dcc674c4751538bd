import uuid from 'react-native-uuid';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  emailSchema,
  MAX_CODE_ATTEMPTS,
} from '../../src/api/auth';
import type { ApiSchemas } from '../../src/api/client';
import { MILLISECONDS_PER_MINUTE } from '../../src/domain/departures';
import { createId } from '../../src/domain/ids';
import { HttpError } from './memoryAccount';
import { TEST_CODE, TEST_EMAIL_SUFFIX } from './testLogins';

const ACCOUNT_NAMESPACE = '6ba7b811-9dad-11d1-80b4-00c04fd430c8';

export interface MemoryAuth {
  accountIdByToken: Map<string, string>;
  requestCode(email: unknown): void;
  verifyCode(email: unknown, code: unknown): ApiSchemas['VerifyResponse'];
}

function parseEmail(value: unknown): string {
  const email = emailSchema.safeParse(value).data;
  if (!email) {
    throw new HttpError(400, 'invalid_email');
  }
  return email;
}

/** Like the Go dev server, it prints a code instead of mailing it, and has no rate limits. */
export function createMemoryAuth(): MemoryAuth {
  const accountIdByToken = new Map<string, string>();
  const codeByEmail = new Map<string, { code: string; attemptCount: number; expiresAt: number }>();
  return {
    accountIdByToken,

    requestCode(value) {
      const email = parseEmail(value);
      let code = TEST_CODE;
      if (!email.endsWith(TEST_EMAIL_SUFFIX)) {
        code = Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH);
        console.info(`Sign-in code for ${email}: ${code}`);
      }
      const expiresAt = Date.now() + CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE;
      codeByEmail.set(email, { code, attemptCount: 0, expiresAt });
    },

    verifyCode(value, code) {
      const email = parseEmail(value);
      const issued = codeByEmail.get(email);
      if (!issued || issued.attemptCount >= MAX_CODE_ATTEMPTS || Date.now() >= issued.expiresAt) {
        throw new HttpError(401, 'invalid_code');
      }
      issued.attemptCount += 1;
      if (issued.code !== code) {
        throw new HttpError(401, 'invalid_code');
      }
      codeByEmail.delete(email);
      // A derived id makes a page reload, which empties the server, act like a database restore.
      const session = { token: createId(), accountId: String(uuid.v5(email, ACCOUNT_NAMESPACE)) };
      accountIdByToken.set(session.token, session.accountId);
      return session;
    },
  };
}
