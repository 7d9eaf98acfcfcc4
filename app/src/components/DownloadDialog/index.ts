export * from './DownloadDialog';
