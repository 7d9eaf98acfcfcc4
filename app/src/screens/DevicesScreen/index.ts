export * from './DevicesScreen';
