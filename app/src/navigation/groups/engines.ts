import { TranscriptionScreen, type TranscriptionParams } from '@/screens/TranscriptionScreen';

export type EnginesParamList = { Transcription: TranscriptionParams };

/** Maps each route name of EnginesParamList to its screen component. */
export const ENGINES_SCREENS = { Transcription: TranscriptionScreen };
