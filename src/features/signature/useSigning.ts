import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { usePrompt } from '@/components/sheets/promptContext';
import type { SavedQuoteDocument } from '@/database/quotes/quoteReads';
import { isLapsedDraft, restartValidity } from '@/domain/validity';
import { useClientSelection } from '@/features/common/useClientSelection';
import { useLeaveGuard } from '@/features/common/useLeaveGuard';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';
import { useWrite } from '@/hooks/useWrite';

import { getSigningLabels, OWNER_RETURN_LABEL } from './signingLabels';
import { useSignatureForm } from './useSignatureForm';

/** The client's way from review to signature, during which leaving the screen needs a confirmation. */
export function useSigning({ quote, client }: SavedQuoteDocument) {
  const { haptics } = useDeviceServices();
  const today = useFormatters().getToday();
  const { askConfirmation } = usePrompt();
  const write = useWrite();
  const labels = getSigningLabels(quote.documentLocale);
  const form = useSignatureForm(labels, client?.contactName ?? '');
  const { selectedLineItemIds, quoteWithSelection, toggleLineItem } = useClientSelection(quote);
  const [step, setStep] = useState<'review' | 'sign' | 'done'>('review');
  // The owner has agreed to this before handing the device over.
  const restartsValidity = isLapsedDraft(quote, today);

  const { leaveScreen } = useLeaveGuard(true, async () => {
    if (step === 'sign') {
      setStep('review');
      return false;
    }
    return askConfirmation({
      title: step === 'done' ? labels.signed : labels.leaveUnsigned,
      message: labels.handBack,
      confirmLabel: OWNER_RETURN_LABEL,
      cancelLabel: labels.stay,
    });
  });

  async function saveSignature(signature: { signerName: string; pathData: string }) {
    const options = { ...signature, selectedLineItemIds, restartValidity: restartsValidity };
    const { isSuccess } = await write(({ quotes }) => quotes.acceptWithSignature(quote.id, options), {
      failureMessage: labels.saveFailed,
    });
    if (isSuccess) {
      haptics.playFeedback('success');
      setStep('done');
    }
  }

  function submitSignature() {
    // The keyboard would cover an error under the pad.
    void KeyboardController.dismiss();
    return form.handleSubmit(saveSignature)();
  }

  return {
    step,
    labels,
    form,
    quote: restartsValidity ? restartValidity(quoteWithSelection, today) : quoteWithSelection,
    toggleLineItem,
    continueToSign: () => setStep('sign'),
    submitSignature,
    returnToOwner: () => leaveScreen(),
  };
}
