import type { ReactElement } from 'react';

export function PasscodeSettings(): ReactElement | null {
  return null;
}
