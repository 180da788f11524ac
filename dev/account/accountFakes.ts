import { createFakeBilling, type FakeBilling } from '../billing.fake';
import type { CoreFakes } from '../core/coreFakes';
import { createFakePlatformSignIn, type FakePlatformSignIn } from './platformSignIn.fake';

export interface AccountFakes {
  billing: FakeBilling;
  platformSignIn: FakePlatformSignIn;
}

export function createAccountFakes(core: CoreFakes): AccountFakes {
  return { billing: createFakeBilling(core.clock), platformSignIn: createFakePlatformSignIn(core) };
}
