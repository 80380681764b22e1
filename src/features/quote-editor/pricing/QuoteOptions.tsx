import { useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { joinNonEmpty } from '@/domain/formatting';
import { useFormatters } from '@/hooks/useFormatters';

import { NotesSheet } from '../details/NotesSheet';
import { useAppSelector } from '../state/hooks';
import { selectContent } from '../state/selectors';
import type { AppState } from '../store';
import { CapNotice } from './CapNotice';
import { type Portion, selectPortionAmount } from './portions';
import { PortionSheet } from './PortionSheet';
import { TaxSheet } from './TaxSheet';

type Formatters = ReturnType<typeof useFormatters>;

function describePortion(
  state: AppState,
  portion: Portion,
  { formatMoney, formatPercent }: Formatters,
): string {
  const content = selectContent(state);
  switch (content[`${portion}Type`]) {
    case 'none':
      return 'None';
    case 'percent':
      return formatPercent(content[`${portion}Value`]);
    case 'fixed':
      return formatMoney(selectPortionAmount(state, portion), content.currency);
  }
}

function describeTaxes(state: AppState, { formatPercent }: Formatters): string {
  const { taxName, taxRate, secondTaxName, secondTaxRate, pricesIncludeTax } = selectContent(state);
  const describeTax = (name: string, rate: number) =>
    rate > 0 && joinNonEmpty([name, formatPercent(rate)], ' ');
  const taxes = joinNonEmpty(
    [describeTax(taxName, taxRate), describeTax(secondTaxName, secondTaxRate)],
    ' + ',
  );
  return taxes ? joinNonEmpty([taxes, pricesIncludeTax && 'included'], ' ') : 'None';
}

function describeNotes(state: AppState): string {
  const { notes, terms } = selectContent(state);
  return joinNonEmpty([notes && 'Notes', terms && 'Terms']) || 'None';
}

/** Discount, tax, deposit, notes and terms: one row each, which opens its sheet. */
export function QuoteOptions() {
  const formatters = useFormatters();
  const discount = useAppSelector((state) => describePortion(state, 'discount', formatters));
  const taxes = useAppSelector((state) => describeTaxes(state, formatters));
  const deposit = useAppSelector((state) => describePortion(state, 'deposit', formatters));
  const notes = useAppSelector(describeNotes);
  const [openSheet, setOpenSheet] = useState<Portion | 'tax' | 'notes' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <CapNotice portion="discount" />
      <ListGroup>
        <ListRow title="Discount" value={discount} onPress={() => setOpenSheet('discount')} />
        <ListRow title="Tax" value={taxes} onPress={() => setOpenSheet('tax')} />
        <ListRow title="Deposit" value={deposit} onPress={() => setOpenSheet('deposit')} />
        <ListRow title="Notes and terms" value={notes} onPress={() => setOpenSheet('notes')} />
      </ListGroup>
      <CapNotice portion="deposit" />
      {(openSheet === 'discount' || openSheet === 'deposit') && (
        <PortionSheet portion={openSheet} onClose={closeSheet} />
      )}
      {openSheet === 'tax' && <TaxSheet onClose={closeSheet} />}
      {openSheet === 'notes' && <NotesSheet onClose={closeSheet} />}
    </>
  );
}
