export { WifiOnlyRow } from './WifiOnlyRow';
