import { hash, verify } from '@node-rs/argon2';
import { normalizeTypedText } from '../../text.js';

export function hashPassword(password: string): Promise<string> {
  return hash(normalizeTypedText(password));
}

/** Release 1.0.0 hashed a password as it was typed, in either Unicode composition. */
function listPossibleForms(password: string): string[] {
  const typedForms = [password, password.normalize('NFC'), password.normalize('NFD')];
  return [...new Set([normalizeTypedText(password), ...typedForms])];
}

/** Without `passwordHash` it takes as long as for a wrong password, and resolves false. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  for (const form of listPossibleForms(password)) {
    if (!passwordHash) await hash(form);
    else if (await verify(passwordHash, form)) return true;
  }
  return false;
}
