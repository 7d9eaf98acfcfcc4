import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyCommentOperation } from './commentOperations';
import { getVisibleComments } from './visibleComments';

const createComment = (id) => ({ id, fileId: 'file' });
const createWrite = (type, id, status = 'pending') => ({
  status,
  operation: { type, comment: createComment(id) },
});
const listVisibleIds = (comments, writes) =>
  getVisibleComments('file', comments, writes).map(({ id }) => id);

it('shows the same comments before, while and after the server confirms a write', () => {
  const ids = fc.constantFrom('a', 'b', 'c');
  const writeLists = fc.array(
    fc
      .tuple(fc.constantFrom('addComment', 'deleteComment'), ids)
      .map((fields) => createWrite(...fields)),
    { minLength: 1 },
  );
  const property = fc.property(fc.uniqueArray(ids), writeLists, (commentIds, writes) => {
    const comments = commentIds.map(createComment);
    const confirmedComments = applyCommentOperation(comments, writes[0].operation);
    const expectedIds = listVisibleIds(comments, writes);
    expect(listVisibleIds(confirmedComments, writes)).toEqual(expectedIds);
    expect(listVisibleIds(confirmedComments, writes.slice(1))).toEqual(expectedIds);
  });
  fc.assert(property);
});

it('keeps a refused comment, so that its text can be copied', () => {
  expect(listVisibleIds([], [createWrite('addComment', 'a', 'refused')])).toEqual(['a']);
});

it('shows a comment again when its deletion is refused', () => {
  expect(
    listVisibleIds([createComment('a')], [createWrite('deleteComment', 'a', 'refused')]),
  ).toEqual(['a']);
});
