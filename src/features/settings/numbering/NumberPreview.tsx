import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatQuoteNumber } from '@/domain/quoteNumber';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_TITLE_FONT_SCALE } from '@/theme/fontScale';

interface NumberPreviewProps {
  /** Undefined while a field is invalid. */
  numbering: { numberFormat: string; nextSeq: number } | undefined;
}

const MAX_HEADLINE_LENGTH = 24;

export function NumberPreview({ numbering }: NumberPreviewProps) {
  const { getToday } = useFormatters();
  const number = numbering && formatQuoteNumber(numbering.numberFormat, getToday(), numbering.nextSeq);
  return (
    <Card isPadded>
      <AppText variant="small" weight="semibold" color="secondaryText" align="center">
        Your next quote
      </AppText>
      <AppText
        aria-live="polite"
        variant={number && number.length > MAX_HEADLINE_LENGTH ? 'header' : 'metric'}
        color={number ? 'accent' : 'secondaryText'}
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {number ?? '—'}
      </AppText>
    </Card>
  );
}
