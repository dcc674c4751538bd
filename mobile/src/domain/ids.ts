import uuid from 'react-native-uuid';

/** Returns a random UUID. It is not cryptographically secure: use it for record ids only. */
export function createId(): string {
  return uuid.v4();
}
