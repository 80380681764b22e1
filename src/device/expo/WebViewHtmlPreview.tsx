import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../views';

export function WebViewHtmlPreview({ html, accessibilityLabel, isInteractive }: HtmlPreviewProps) {
  // The system can kill the rendering process of a background app, which leaves the view blank.
  const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);

  return (
    <View
      style={styles.container}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      // A screen reader announces a static preview as one image, and reads the text of an interactive one.
      accessible={!isInteractive}
      accessibilityRole={isInteractive ? undefined : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      <WebView
        key={mountCount}
        source={{ html }}
        javaScriptEnabled={false}
        // A URL outside the list would open in the browser, so all are listed and then refused.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        dataDetectorTypes={['none']}
        allowsLinkPreview={false}
        textZoom={100}
        scrollEnabled={isInteractive}
        nestedScrollEnabled={isInteractive}
        showsVerticalScrollIndicator={isInteractive}
        setBuiltInZoomControls={isInteractive}
        // In its default desktop mode an iPad ignores the viewport meta tag.
        contentMode="mobile"
        importantForAccessibility={isInteractive ? 'auto' : 'no-hide-descendants'}
        onContentProcessDidTerminate={remountWebView}
        onRenderProcessGone={remountWebView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
