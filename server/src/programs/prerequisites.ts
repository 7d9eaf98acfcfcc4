import which from 'which';
import type { ServerContext } from '../context';
import { RequestError } from '../errors';
import { findSpeechModel } from '../transcription/speechModel';

const PREREQUISITES = [
  { name: 'LibreOffice', programs: ['soffice'], features: 'conversion and office previews' },
  {
    name: 'Poppler',
    programs: ['pdfinfo', 'pdftoppm', 'pdftotext'],
    features: 'document previews and search inside documents',
  },
  {
    name: 'ffmpeg',
    programs: ['ffmpeg', 'ffprobe'],
    features: 'transcription and video thumbnails',
  },
];

/** Returns the required programs that are not on PATH. */
export function findMissingPrograms(): string[] {
  return PREREQUISITES.flatMap(({ programs }) => programs).filter(
    (program) => !which.sync(program, { nothrow: true }),
  );
}

export function requireProgram({ missingPrograms }: ServerContext, program: string): void {
  const prerequisite = PREREQUISITES.find(({ programs }) => programs.includes(program));
  if (prerequisite && missingPrograms.includes(program)) {
    throw new RequestError(
      'unavailable',
      `${prerequisite.name} isn't installed on your server. Ask its administrator to install it.`,
    );
  }
}

/** Returns one line for the administrator per prerequisite that is missing or unusable. */
export function listPrerequisiteWarnings({
  config,
  missingPrograms,
  sandbox,
}: ServerContext): string[] {
  const warnings = PREREQUISITES.flatMap(({ name, programs, features }) => {
    const program = programs.find((candidate) => missingPrograms.includes(candidate));
    return program ? `${name} is missing (${program} is not on PATH): no ${features}` : [];
  });
  if (!sandbox) {
    warnings.push(
      'bubblewrap is missing or cannot create namespaces: no conversion and office previews',
    );
  }
  if (!findSpeechModel(config.speechModelDirectory)) {
    warnings.push(
      'The speech model is missing (run `npm run speech-model`, and check SPEECH_MODEL_DIRECTORY if it is set): no transcription',
    );
  }
  return warnings;
}
