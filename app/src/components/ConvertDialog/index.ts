export { ConvertDialog } from './ConvertDialog';
