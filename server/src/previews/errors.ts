import { RequestError } from '../errors';

export function createNoPreviewError(): RequestError {
  return new RequestError('unsupported_content', 'This type of file has no preview');
}
