import type { AccountServices } from '../ports/accountServices';

export const accountServices: AccountServices = {};
