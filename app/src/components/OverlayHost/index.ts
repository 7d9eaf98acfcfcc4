export * from './OverlayHost';
