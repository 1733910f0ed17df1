import type { AccountServices } from '../../src/shared/ports/accountServices';
import { browserPasskeys } from './passkeys';

export const accountServices: AccountServices = { passkeys: browserPasskeys };
