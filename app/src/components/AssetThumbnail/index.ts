export { AssetThumbnail } from './AssetThumbnail';
