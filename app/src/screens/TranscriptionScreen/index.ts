export { TranscriptionScreen, type TranscriptionParams } from './TranscriptionScreen';
