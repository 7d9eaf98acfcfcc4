import { render, screen } from '@testing-library/react-native';
import { PageView } from './PageView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PAGE_URL = 'https://NAS.test:443/previews/page?token=a%2Fb';

function renderWebView(uri) {
  render(<PageView uri={uri} label="Preview" onError={() => {}} />);
  return screen.getByLabelText('Preview').props;
}

it('loads its page after the system has normalized the URL', () => {
  const url = 'https://nas.test/previews/page?token=a%2Fb';

  expect(renderWebView(PAGE_URL).onShouldStartLoadWithRequest({ url })).toBe(true);
});

it('refuses navigation to another page', () => {
  const url = 'https://other.test/';

  expect(renderWebView(PAGE_URL).onShouldStartLoadWithRequest({ url })).toBe(false);
});

it('allows file access for a local page', () => {
  expect(renderWebView('file:///documents/preview.html').allowFileAccess).toBe(true);
});

it('forbids file access for a remote page', () => {
  expect(renderWebView(PAGE_URL).allowFileAccess).toBe(false);
});
