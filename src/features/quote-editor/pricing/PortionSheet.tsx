import { z } from 'zod/v3';

import { FormTextField } from '@/components/forms/FormTextField';
import type { Option } from '@/components/Option';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MAX_SUBTOTAL_MINOR } from '@/domain/limits';
import {
  createMoneyField,
  createPercentField,
  formatMoneyInput,
  treatEmptyAsZero,
} from '@/domain/numberFields';
import type { PortionType } from '@/domain/valueSchemas';
import { formatOptionalPercentInput } from '@/features/common/taxForm';
import { useFormatters } from '@/hooks/useFormatters';

import { LiveFormSheet } from '../LiveFormSheet';
import { changeContent } from '../state/edits';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectContent, selectTotals } from '../state/selectors';
import { useLiveForm } from '../useLiveForm';
import { CapNotice } from './CapNotice';
import { type Portion, PORTION_TITLES, selectPortionAmount } from './portions';

interface PortionSheetProps {
  portion: Portion;
  onClose: () => void;
}

const TYPE_OPTIONS: Option<PortionType>[] = [
  { value: 'none', label: 'None' },
  { value: 'percent', label: 'Percentage' },
  { value: 'fixed', label: 'Amount' },
];

/** Edits the discount or the deposit. */
export function PortionSheet({ portion, onClose }: PortionSheetProps) {
  const dispatch = useAppDispatch();
  const { decimalSeparator, formatMoney } = useFormatters();
  const {
    currency,
    [`${portion}Type` as const]: type,
    [`${portion}Value` as const]: value,
  } = useAppSelector(selectContent);
  const { totalMinor } = useAppSelector(selectTotals);
  const amountMinor = useAppSelector((state) => selectPortionAmount(state, portion));
  const title = PORTION_TITLES[portion];
  const isFixed = type === 'fixed';

  const valueField = isFixed
    ? createMoneyField(currency, decimalSeparator, MAX_SUBTOTAL_MINOR)
    : createPercentField(decimalSeparator);
  const valueText =
    isFixed && value > 0
      ? formatMoneyInput(value, currency, decimalSeparator)
      : formatOptionalPercentInput(value, decimalSeparator);
  const liveForm = useLiveForm(
    z.object({ value: treatEmptyAsZero(valueField) }),
    { value: valueText },
    (changes) => changeContent({ [`${portion}Value`]: changes.value ?? value }),
  );

  function changeType(nextType: PortionType) {
    if (nextType !== type) {
      liveForm.resetInput({ value: '' });
      dispatch(changeContent({ [`${portion}Type`]: nextType }));
    }
  }

  return (
    <LiveFormSheet
      title={title}
      liveForm={liveForm}
      amountLabel={`Total ${formatMoney(totalMinor, currency)}`}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={`${title} type`}
        options={TYPE_OPTIONS}
        value={type}
        onChange={changeType}
      />
      {type !== 'none' && (
        <FormTextField
          control={liveForm.form.control}
          name="value"
          label={`${title} ${isFixed ? 'amount' : 'percentage'}`}
          kind="decimal"
          placeholder="0"
          suffix={isFixed ? currency : '%'}
          hint={isFixed ? undefined : `That is ${formatMoney(amountMinor, currency)}.`}
          autoFocus={value === 0}
        />
      )}
      <CapNotice portion={portion} />
    </LiveFormSheet>
  );
}
