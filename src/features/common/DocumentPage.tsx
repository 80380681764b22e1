import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PAPER_DIMENSIONS, type PaperSize } from '@/domain/documentOptions';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useTheme } from '@/theme/useTheme';

interface DocumentPageProps {
  html: string;
  paperSize: PaperSize;
  accessibilityLabel: string;
}

/** The first page of a document, as wide as its parent. Touches pass through to the parent. */
export function DocumentPage({ html, paperSize, accessibilityLabel }: DocumentPageProps) {
  const { colors } = useTheme();
  const { HtmlPreview } = useDeviceServices();
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return (
    <Card style={{ aspectRatio: width / height, backgroundColor: colors.paper }}>
      <View style={StyleSheet.absoluteFill}>
        <HtmlPreview html={html} accessibilityLabel={accessibilityLabel} isInteractive={false} />
      </View>
    </Card>
  );
}
