import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { DARK_THEME } from '@/constants/themes';
import type { MediaViewProps } from '../media';

export function PageView({ uri, label, onError }: MediaViewProps): ReactElement {
  const isLocal = uri.startsWith('file:');
  return (
    <WebView
      aria-label={label}
      source={{ uri }}
      // The web view hands a URL outside this list to the system's browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isSamePage(url, uri)}
      allowFileAccess={isLocal}
      allowingReadAccessToURL={isLocal ? uri : undefined}
      allowsLinkPreview={false}
      decelerationRate={0.998}
      incognito
      startInLoadingState
      renderLoading={() => (
        <ActivityIndicator color={DARK_THEME.colors.accentText} style={StyleSheet.absoluteFill} />
      )}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        // The server's own 4xx pages explain the failure.
        if (nativeEvent.statusCode >= 500) onError();
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}

/** Compares the last path segment and the query, because the system normalizes hosts and paths. */
function isSamePage(url: string, expectedUrl: string): boolean {
  return getPageName(url) === getPageName(expectedUrl);
}

function getPageName(url: string): string {
  return url.replace(/#.*/, '').replace(/.*\//, '');
}
