import { applyClientSelection, getLineItemName } from './lineItem';
import { buildLineItem } from '../../test/builders';

it('names a line without a name Item', () => {
  expect(['', 'Labor'].map((name) => getLineItemName({ name }))).toEqual(['Item', 'Labor']);
});

it('selects exactly the given optional lines', () => {
  const lineItems = [
    buildLineItem({ id: 'required' }),
    buildLineItem({ id: 'selected', optional: true }),
    buildLineItem({ id: 'deselected', optional: true, selectedByClient: true }),
  ];

  const nextLineItems = applyClientSelection(lineItems, ['required', 'selected']);

  expect(nextLineItems.map((lineItem) => lineItem.selectedByClient)).toEqual([false, true, false]);
});
