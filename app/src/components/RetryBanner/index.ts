export { RetryBanner } from './RetryBanner';
