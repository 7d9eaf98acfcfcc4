import { expect, it } from 'vitest';
import { getFileKind, getMimeType } from './fileTypes';

it.each([
  ['IMG_0001.HEIC', 'image'],
  ['clip.mov', 'video'],
  ['meeting.m4a', 'audio'],
  ['budget.xlsm', 'spreadsheet'],
  ['budget.hsheet', 'spreadsheet'],
  ['report.HDOC', 'document'],
  ['talk.odp', 'presentation'],
  ['notes.md', 'text'],
  ['pdf', 'other'],
])('classifies %s as %s', (name, expectedKind) => {
  expect(getFileKind(getMimeType(name))).toBe(expectedKind);
});
