import { PasscodeScreen } from '@/screens/PasscodeScreen';
import type { PasscodeParams } from '../PasscodeParams';

export type LockParamList = { Passcode: PasscodeParams };

/** Maps each route name of LockParamList to its screen component. */
export const LOCK_SCREENS = { Passcode: PasscodeScreen };
