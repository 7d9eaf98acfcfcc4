import fc from 'fast-check';

/** Few names, so that the phones often collide: in case, in normalization and in type. */
const DIRECTORY_NAMES = ['docs', 'Docs', 'trip', 'draft'];
const FILE_NAMES = ['a.dat', 'A.dat', 'b.dat', 'c.dat', 'draft', '\u010daj', 'c\u030caj'];

export interface UserAction {
  type: 'write' | 'edit' | 'move' | 'rename' | 'delete' | 'createDirectory';
  /** Selects an existing entry, modulo their number. */
  entryIndex: number;
  parentPath: string;
  fileName: string;
  directoryName: string;
}

export interface Fault {
  type: 'crash' | 'lostReply' | 'fullDisk' | 'userAction';
  /** The number of directory operations and requests that precede the fault. */
  eventIndex: number;
  action: UserAction;
}

export interface PhoneStep {
  actions: UserAction[];
  runsSync: boolean;
  fault: Fault | null;
}

const userAction = fc.record<UserAction>({
  type: fc.constantFrom(
    'write',
    'write',
    'write',
    'edit',
    'edit',
    'move',
    'rename',
    'delete',
    'createDirectory',
  ),
  entryIndex: fc.nat(1000),
  parentPath: fc
    .array(fc.constantFrom(...DIRECTORY_NAMES), { maxLength: 2 })
    .map((names) => names.join('/')),
  fileName: fc.constantFrom(...FILE_NAMES),
  directoryName: fc.constantFrom(...DIRECTORY_NAMES),
});

const fault = fc.record<Fault>({
  type: fc.constantFrom('crash', 'crash', 'lostReply', 'fullDisk', 'userAction'),
  eventIndex: fc.nat(30),
  action: userAction,
});

const phoneStep = fc.record<PhoneStep>({
  actions: fc.array(userAction, { maxLength: 5 }),
  runsSync: fc.constantFrom(true, true, false),
  fault: fc.option(fault, { freq: 3 }),
});

/** In each step both phones act, and then sync at the same time. */
export function generateScenario(seed: number): PhoneStep[][] {
  return fc.sample(fc.tuple(phoneStep, phoneStep), { seed, numRuns: 6, unbiased: true });
}
