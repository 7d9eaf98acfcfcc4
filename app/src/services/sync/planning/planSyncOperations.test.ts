import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBaselineRecord } from '../syncEntries';
import { planSyncOperations } from './planSyncOperations';

/** In a tree, a path maps to the content of a file, or to null for a directory. */
function createLocalEntries(tree) {
  return Object.entries(tree).map(([path, sha256]) =>
    sha256
      ? { type: 'file', path, sha256, sizeBytes: 1, modifiedAtMs: 0 }
      : { type: 'directory', path },
  );
}

function createRemoteEntries(tree) {
  return Object.entries(tree).map(([path, sha256]) =>
    sha256
      ? { type: 'file', path, id: path, revision: `${path}@${sha256}`, sha256, sizeBytes: 1 }
      : { type: 'directory', path, id: path, treeVersion: path },
  );
}

function createInput({
  local,
  remote,
  baseline,
  direction = 'two_way',
  verification = 'confirmed',
}) {
  return {
    direction,
    localEntries: createLocalEntries(local),
    remoteEntries: createRemoteEntries(remote),
    baselineEntries: createRemoteEntries(baseline).map((entry) => ({
      ...createBaselineRecord(entry.path, entry),
      verification,
    })),
  };
}

function describePlan(input) {
  return planSyncOperations(input).map(({ type, path }) => `${type} ${path}`);
}

describe('for any three trees', () => {
  const content = fc.constantFrom('x', 'y', 'z');
  const tree = fc
    .tuple(
      fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.option(content)),
      fc.option(fc.dictionary(fc.constantFrom('d/a', 'd/b'), content)),
    )
    .map(([topLevel, nested]) => ({ ...topLevel, ...(nested && { d: null, ...nested }) }));
  const anyDirection = fc.constantFrom('two_way', 'upload', 'download');
  const anyVerification = fc.constantFrom('confirmed', 'unknown', 'no_access', 'deferred');

  function assertForEachOperation(overrides, checkOperation) {
    const trees = { local: tree, remote: tree, baseline: tree };
    const setup = fc.record({
      ...trees,
      direction: anyDirection,
      verification: anyVerification,
      ...overrides,
    });
    fc.assert(
      fc.property(setup, (values) => {
        for (const operation of planSyncOperations(createInput(values)))
          checkOperation(operation, values);
      }),
      { numRuns: 1000 },
    );
  }

  it('discards a local file only when it is unedited and the server confirms its revision', () => {
    assertForEachOperation({}, ({ type, local, replacedFile }, { baseline, verification }) => {
      const discardedFile = { deleteLocal: local, download: replacedFile }[type];
      if (discardedFile?.type !== 'file') return;
      expect([discardedFile.sha256, verification]).toEqual([
        baseline[discardedFile.path],
        'confirmed',
      ]);
    });
  });

  it('trashes only files that are unedited on the server and gone from the phone', () => {
    assertForEachOperation({}, ({ type, path }, { local, remote, baseline }) => {
      if (type !== 'trashRemote') return;
      const filePaths = Object.keys(remote).filter((key) => key.startsWith(path) && remote[key]);
      for (const filePath of filePaths) {
        expect(remote[filePath]).toBe(baseline[filePath]);
        expect(local[filePath]).toBeFalsy();
      }
    });
  });

  it.each([
    ['upload', /^(trashRemote|download|renameToConflictCopy|\w+Local\w*)$/],
    ['download', /^(upload\w*|\w+Remote\w*)$/],
  ])('never plans, in direction %s, an operation that matches %s', (direction, forbiddenTypes) => {
    assertForEachOperation({ direction: fc.constant(direction) }, ({ type }) =>
      expect(type).not.toMatch(forbiddenTypes),
    );
  });

  it('plans nothing when they are equal', () => {
    fc.assert(
      fc.property(tree, anyDirection, (local, direction) => {
        expect(
          describePlan(createInput({ local, remote: local, baseline: local, direction })),
        ).toEqual([]);
      }),
    );
  });
});

it('keeps a deleted directory on the server when it has gained a file there', () => {
  const baseline = { d: null, 'd/a': 'x' };

  const plan = describePlan(
    createInput({ local: {}, remote: { ...baseline, 'd/b': 'y' }, baseline }),
  );

  expect(plan).toEqual(['download d/b', 'trashRemote d/a']);
});

it('moves an edited local file to follow a remote rename', () => {
  const input = createInput({ local: { a: 'edited' }, remote: { a: 'x' }, baseline: { a: 'x' } });
  input.remoteEntries[0].path = 'b';

  expect(describePlan(input)).toEqual(['moveLocal b']);
});

it('matches moved files of equal content by name', () => {
  const baseline = { d: null, a: 'x', b: 'x' };
  const input = createInput({
    local: { d: null, 'd/a': 'x', 'd/b': 'x' },
    remote: baseline,
    baseline,
  });

  const moves = planSyncOperations(input).map(({ remote, path }) => [remote.path, path]);

  expect(moves).toEqual([
    ['a', 'd/a'],
    ['b', 'd/b'],
  ]);
});

it.each([
  ['two_way', 'renameToConflictCopy A'],
  ['upload', 'skip a'],
])(
  'plans, for two local names that differ only in case in a %s task, %s',
  (direction, expectedOperation) => {
    const trees = { local: { A: 'y', a: 'x' }, remote: { a: 'z' }, baseline: { a: 'x' } };

    expect(describePlan(createInput({ ...trees, direction }))).toEqual([expectedOperation]);
  },
);
