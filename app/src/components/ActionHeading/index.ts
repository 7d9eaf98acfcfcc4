export * from './ActionHeading';
