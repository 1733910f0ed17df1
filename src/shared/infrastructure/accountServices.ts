import type { AccountServices } from '../ports/accountServices';
import { nativePasskeys } from './passkeys';

export const accountServices: AccountServices = { passkeys: nativePasskeys };
