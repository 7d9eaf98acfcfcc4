export { ListHeading } from './ListHeading';
