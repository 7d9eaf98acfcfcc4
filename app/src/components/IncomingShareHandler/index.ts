export { IncomingShareHandler } from './IncomingShareHandler';
