import { createTestDirectory } from '@hayloft/dev/testing/directoryTree';
import { expect, it } from 'vitest';
import { findSpeechModel } from './speechModel';

const PARAKEET_FILES = ['encoder.int8.onnx', 'decoder.int8.onnx', 'joiner.int8.onnx', 'tokens.txt'];

function createModelDirectory(fileNames, content = '') {
  return createTestDirectory(Object.fromEntries(fileNames.map((name) => [name, content])));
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
])('recognizes the files of the %s %s export', async (language, family, fileNames, tokens) => {
  const directory = await createModelDirectory(fileNames, tokens);

  expect(findSpeechModel(directory)).toMatchObject({
    language,
    modelConfig: { [family]: { encoder: expect.stringMatching(/encoder\.int8\.onnx$/) } },
  });
});

it('finds no model in an incomplete export', async () => {
  const directory = await createModelDirectory(['small-encoder.onnx']);

  expect(findSpeechModel(directory)).toBeUndefined();
});
