export * from './CheckMark';
