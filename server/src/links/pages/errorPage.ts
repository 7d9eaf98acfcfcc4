import type { ErrorBody } from '@hayloft/contract/errors';
import { renderMessagePage, renderPasswordPage } from './templates';

/** Every unusable link gets the same page, so that it reveals neither the cause nor the entry. */
export function renderErrorPage({ code, message }: ErrorBody, pageUrl: string): string {
  const passwordForm = { title: 'This link needs a password', url: pageUrl };
  switch (code) {
    case 'unauthenticated':
      return renderPasswordPage(passwordForm);
    case 'invalid_credentials':
    case 'too_many_attempts':
      return renderPasswordPage({ ...passwordForm, error: message });
    case 'not_found':
    case 'invalid_request':
      return renderMessagePage({
        title: "This link isn't available",
        message:
          'It may have expired or been turned off. Ask the person who sent it for a new one.',
      });
    default:
      return renderMessagePage({ title: "Couldn't open this", message });
  }
}
