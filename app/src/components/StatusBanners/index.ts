export * from './StatusBanners';
