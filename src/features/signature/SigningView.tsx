import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FormTextField } from '@/components/forms/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { SavedQuoteDocument } from '@/database/quotes/quoteReads';
import { getHeadingLabel } from '@/pdf/labels';
import { getTotalRows } from '@/pdf/totalRows';

import { QuoteReview } from './QuoteReview';
import { SignatureField } from './SignatureField';
import { OWNER_RETURN_LABEL } from './signingLabels';
import { TextSection } from './TextSection';
import { TotalRowText } from './TotalRowText';
import { useSigning } from './useSigning';

interface SigningViewProps {
  quoteDocument: SavedQuoteDocument;
  onBack: () => void;
}

export function SigningView({ quoteDocument, onBack }: SigningViewProps) {
  const { step, labels, form, quote, ...actions } = useSigning(quoteDocument);
  const title = `${getHeadingLabel(quote.heading, labels)} ${quote.number}`;
  const totalRows = getTotalRows(quote);
  const grandTotalRow = totalRows.find((row) => row.kind === 'total');
  const grandTotal = grandTotalRow && <TotalRowText row={grandTotalRow} />;

  // Each step has its own key, so that it starts scrolled to the top.
  switch (step) {
    case 'review':
      return (
        <Screen
          key={step}
          title={title}
          onBack={onBack}
          footer={
            <>
              {grandTotal}
              <Button label={labels.continueToSign} onPress={actions.continueToSign} />
            </>
          }
        >
          <ScreenScrollView>
            <QuoteReview
              quoteDocument={{ ...quoteDocument, quote }}
              totalRows={totalRows}
              labels={labels}
              onToggleLineItem={actions.toggleLineItem}
            />
          </ScreenScrollView>
        </Screen>
      );
    case 'sign':
      return (
        <Screen
          key={step}
          title={title}
          onBack={onBack}
          footer={<Button label={labels.acceptAndSign} icon="check" onPress={actions.submitSignature} />}
        >
          <ScreenScrollView>
            <Card isPadded>
              {grandTotal}
              <AppText variant="small" color="secondaryText">
                {labels.agreement}
              </AppText>
            </Card>
            <FormTextField
              control={form.control}
              name="signerName"
              label={labels.signerName}
              kind="personName"
              isLast
            />
            <SignatureField form={form} labels={labels} />
            <TextSection title={labels.terms} text={quote.terms} />
          </ScreenScrollView>
        </Screen>
      );
    case 'done':
      // The button is not in the footer, where a double tap on the previous step's button would press it.
      return (
        <Screen key={step} title={title}>
          <ScreenScrollView>
            <EmptyState icon="check" title={labels.thankYou} message={`${labels.signed}\n${labels.handBack}`}>
              <Button label={OWNER_RETURN_LABEL} variant="tinted" onPress={actions.returnToOwner} />
            </EmptyState>
          </ScreenScrollView>
        </Screen>
      );
  }
}
