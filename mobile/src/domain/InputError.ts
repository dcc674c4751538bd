/** Input that breaks a product rule. `message` is written for the user, and is shown unchanged. */
export class InputError extends Error {
  override name = 'InputError';
}
