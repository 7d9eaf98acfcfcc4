/** The exit code of the `recognizeSpeech` process when ffmpeg cannot decode the input. */
export const UNREADABLE_AUDIO_EXIT_CODE = 65;

/** The process prints one as a line of JSON for each utterance, and periodically during silence. */
export interface RecognizedSegment {
  startSeconds: number;
  endSeconds: number;
  /** Null for silence, and empty for a sound that was detected as speech but gave no words. */
  text: string | null;
}
