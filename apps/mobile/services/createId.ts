import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID for a record that the phone creates. Hermes has no `crypto.getRandomValues`. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) });
}
