export { LoadStatus } from './LoadStatus';
