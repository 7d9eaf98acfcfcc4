export * from './CommentsSheet';
