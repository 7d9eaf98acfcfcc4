import { fakeDatePicker } from '../fakeDatePicker';
import type { BaseFakes } from './BaseFakes';

export function createSharingFakes(_base: BaseFakes) {
  return { datePicker: fakeDatePicker };
}
