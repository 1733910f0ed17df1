import type { Passkeys } from './passkeys';

export interface AccountServices {
  passkeys: Passkeys;
}
