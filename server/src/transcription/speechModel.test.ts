import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addTestCleanup } from '@hayloft/dev/testing/cleanup';
import { expect, it } from 'vitest';
import { findSpeechModel } from './speechModel';

const PARAKEET_FILES = ['encoder.int8.onnx', 'decoder.int8.onnx', 'joiner.int8.onnx', 'tokens.txt'];

function createModelDirectory(fileNames, content = '') {
  const directory = mkdtempSync(path.join(tmpdir(), 'hayloft-test-'));
  addTestCleanup(() => rmSync(directory, { recursive: true }));
  for (const fileName of fileNames) writeFileSync(path.join(directory, fileName), content);
  return directory;
}

function listWhisperFiles(size) {
  return ['encoder.onnx', 'encoder.int8.onnx', 'decoder.onnx', 'tokens.txt'].map(
    (name) => `${size}-${name}`,
  );
}

it.each([
  ['Multilingual', 'whisper', listWhisperFiles('small'), ''],
  ['English', 'whisper', listWhisperFiles('small.en'), ''],
  ['Multilingual', 'transducer', PARAKEET_FILES, 'the 0\nдом 1\n'],
  ['English', 'transducer', PARAKEET_FILES, 'the 0\n'],
])('recognizes the files of the %s %s export', (language, family, fileNames, tokens) => {
  expect(findSpeechModel(createModelDirectory(fileNames, tokens))).toMatchObject({
    language,
    modelConfig: { [family]: { encoder: expect.stringMatching(/encoder\.int8\.onnx$/) } },
  });
});

it('finds no model in an incomplete export', () => {
  expect(findSpeechModel(createModelDirectory(['small-encoder.onnx']))).toBeUndefined();
});
