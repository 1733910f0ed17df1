import type { AccountServices } from '../../src/shared/ports/accountServices';

export const accountServices: AccountServices = {};
