import { z } from 'zod';
import type { ApiClient, ApiSchemas } from './client';
import { createAuthHeaders, requestJson, requestNoContent } from './request';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

const MAX_EMAIL_LENGTH = 254;

/** Normalises an address as the server does. The server has the stricter format check. */
export const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH)
  .regex(/^[!-?A-~]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/)
  .toLowerCase();

const verifyResponseSchema: z.ZodType<ApiSchemas['VerifyResponse']> = z.object({
  token: z.string().min(1),
  accountId: z.string().min(1),
});

export function requestCode(client: ApiClient, email: string): Promise<void> {
  return requestNoContent(signal => client.POST('/auth/request', { body: { email }, signal }));
}

export function verifyCode(
  client: ApiClient,
  body: ApiSchemas['VerifyRequest'],
): Promise<ApiSchemas['VerifyResponse']> {
  return requestJson(verifyResponseSchema, signal => client.POST('/auth/verify', { body, signal }));
}

export function revokeSession(client: ApiClient, token: string): Promise<void> {
  const headers = createAuthHeaders(token);
  return requestNoContent(signal => client.POST('/auth/logout', { headers, signal }));
}

export function deleteAccount(client: ApiClient, token: string): Promise<void> {
  const headers = createAuthHeaders(token);
  return requestNoContent(signal => client.DELETE('/account', { headers, signal }));
}
