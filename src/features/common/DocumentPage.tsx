import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PAPER_DIMENSIONS, type PaperSize } from '@/domain/documentOptions';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useTheme } from '@/theme/useTheme';

interface DocumentPageProps {
  html: string;
  paperSize: PaperSize;
  accessibilityLabel: string;
  /** Shows only the top of the page. */
  isCropped?: boolean;
}

const CROPPED_ASPECT_RATIO = 1.1;

/** The first page of a document, as wide as its parent. Touches pass through to the parent. */
export function DocumentPage({ html, paperSize, accessibilityLabel, isCropped }: DocumentPageProps) {
  const { colors } = useTheme();
  const { HtmlPreview } = useDeviceServices();
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const aspectRatio = isCropped ? CROPPED_ASPECT_RATIO : width / height;
  return (
    <Card style={{ aspectRatio, backgroundColor: colors.paper }}>
      <View style={StyleSheet.absoluteFill}>
        <HtmlPreview html={html} accessibilityLabel={accessibilityLabel} isInteractive={false} />
      </View>
    </Card>
  );
}
