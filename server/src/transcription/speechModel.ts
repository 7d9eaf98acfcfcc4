import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_MODEL_DIRECTORY } from '../paths';

export const VOICE_DETECTOR_PATH = path.join(DEFAULT_MODEL_DIRECTORY, 'silero_vad_v6.onnx');

interface SpeechModel {
  language: 'English' | 'Multilingual';
  /** The file paths in sherpa-onnx's `OfflineModelConfig`. */
  modelConfig: object;
}

/** Recognizes a Moonshine, Parakeet or Whisper export for sherpa-onnx by its file names. */
export function findSpeechModel(directory = DEFAULT_MODEL_DIRECTORY): SpeechModel | undefined {
  if (!existsSync(VOICE_DETECTOR_PATH) || !existsSync(directory)) return undefined;
  // Sorting puts "encoder.int8.onnx" before the slower "encoder.onnx".
  const fileNames = readdirSync(directory).sort();
  function findFile(pattern: RegExp): string | undefined {
    const fileName = fileNames.find((candidate) => pattern.test(candidate));
    return fileName && path.join(directory, fileName);
  }

  const tokens = findFile(/tokens\.txt$/);
  const encoder = findFile(/encoder.*\.onnx$/);
  const decoder = findFile(/decoder.*\.onnx$/);
  const joiner = findFile(/joiner.*\.onnx$/);
  if (!tokens || !encoder || !decoder) return undefined;

  if (decoder.endsWith('decoder_model_merged.onnx')) {
    return {
      language: 'English',
      modelConfig: { moonshine: { encoder, mergedDecoder: decoder }, tokens },
    };
  }
  if (joiner) {
    const hasCyrillicTokens = /\p{Script=Cyrillic}/u.test(readFileSync(tokens, 'utf8'));
    return {
      language: hasCyrillicTokens ? 'Multilingual' : 'English',
      modelConfig: {
        transducer: { encoder, decoder, joiner },
        tokens,
        modelType: 'nemo_transducer',
      },
    };
  }
  return {
    language: tokens.endsWith('.en-tokens.txt') ? 'English' : 'Multilingual',
    // An empty language makes Whisper detect it.
    modelConfig: { whisper: { encoder, decoder, language: '', task: 'transcribe' }, tokens },
  };
}
