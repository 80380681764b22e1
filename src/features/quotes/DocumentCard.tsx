import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { QuoteDocument } from '@/domain/quoteDocument';
import { DocumentPage } from '@/features/common/DocumentPage';
import { useQuoteHtml } from '@/features/common/useQuoteHtml';
import { useStackNavigation } from '@/navigation/routes';
import { getTint, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface DocumentCardProps {
  quoteDocument: QuoteDocument;
  isCropped: boolean;
}

/** The document's first page, which opens the zoomable preview. */
export function DocumentCard({ quoteDocument, isCropped }: DocumentCardProps) {
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const html = useQuoteHtml(quoteDocument);
  const { number, paperSize } = quoteDocument.quote;

  return (
    <View>
      <DocumentPage
        html={html}
        paperSize={paperSize}
        isCropped={isCropped}
        accessibilityLabel="Quote document"
      />
      <Pressable
        role="button"
        aria-label="Open document"
        onPress={() => navigation.navigate('DocumentPreview', { title: number, html })}
        style={({ pressed }) => [styles.overlay, pressed && { backgroundColor: getTint(colors.primary) }]}
      >
        <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
          <Icon name="maximize-2" size={12} />
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  badge: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
