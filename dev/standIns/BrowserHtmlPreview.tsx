import type { HtmlPreviewProps } from '@/device/views';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="[^"]*?\bwidth=([\d.]+)/;

export function BrowserHtmlPreview({ html, accessibilityLabel, isInteractive }: HtmlPreviewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A desktop browser ignores the viewport meta tag, so the frame is laid out at that width and scaled.
  const viewportWidth = Number(VIEWPORT_WIDTH_PATTERN.exec(html)?.[1] ?? size.width);
  const scale = size.width / viewportWidth;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <iframe
          title={accessibilityLabel}
          // Scripts stay off. The same origin lets browser tests read the document.
          sandbox="allow-same-origin"
          srcDoc={html}
          scrolling={isInteractive ? 'auto' : 'no'}
          tabIndex={isInteractive ? 0 : -1}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
            pointerEvents: isInteractive ? 'auto' : 'none',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: 'white' },
});
