export { TranscriptionScreen } from './TranscriptionScreen';
