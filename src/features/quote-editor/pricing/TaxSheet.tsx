import { TaxFields } from '@/features/common/TaxFields';
import { createTaxFormSchema, createTaxFormValues } from '@/features/common/taxForm';
import { useFormatters } from '@/hooks/useFormatters';

import { LiveFormSheet } from '../LiveFormSheet';
import { changeContent } from '../state/edits';
import { useAppSelector } from '../state/hooks';
import { selectContent, selectTotals } from '../state/selectors';
import { useLiveForm } from '../useLiveForm';

interface TaxSheetProps {
  onClose: () => void;
}

export function TaxSheet({ onClose }: TaxSheetProps) {
  const { decimalSeparator, formatMoney } = useFormatters();
  const content = useAppSelector(selectContent);
  const { totalMinor } = useAppSelector(selectTotals);
  const liveForm = useLiveForm(
    createTaxFormSchema(decimalSeparator),
    createTaxFormValues(content, decimalSeparator),
    changeContent,
  );

  return (
    <LiveFormSheet
      title="Tax"
      liveForm={liveForm}
      amountLabel={`Total ${formatMoney(totalMinor, content.currency)}`}
      onClose={onClose}
    >
      <TaxFields control={liveForm.form.control} />
    </LiveFormSheet>
  );
}
