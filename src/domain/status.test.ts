import { assertTransition, canTransition, describeMissingForSending, QUOTE_STATUSES } from './status';

it.each([
  ['Draft', ['Sent']],
  ['Sent', ['Draft', 'Accepted', 'Declined', 'Expired']],
  ['Accepted', ['Draft']],
  ['Declined', ['Draft']],
  ['Expired', ['Draft', 'Accepted']],
])('allows %s to become only %j', (currentStatus, expectedStatuses) => {
  expect(QUOTE_STATUSES.filter((nextStatus) => canTransition(currentStatus, nextStatus))).toEqual(
    expectedStatuses,
  );
});

it('asserts a valid transition without throwing', () => {
  expect(() => assertTransition({ id: 'quote-1', status: 'Expired' }, 'Accepted')).not.toThrow();
});

it('refuses an invalid transition with a message for the user', () => {
  expect(() => assertTransition({ id: 'quote-1', status: 'Accepted' }, 'Declined')).toThrow(
    expect.objectContaining({
      message: 'Invalid status transition from Accepted to Declined for quoteId quote-1',
      userMessage: 'This quote was already accepted.',
    }),
  );
});

it.each([
  [null, [], 'Add a client and at least one item before marking this quote as sent.'],
  [null, [{}], 'Add a client before marking this quote as sent.'],
  ['client-1', [], 'Add at least one item before marking this quote as sent.'],
  ['client-1', [{}], null],
])('names what sending needs for clientId %s and lineItems %j', (clientId, lineItems, expectedMessage) => {
  expect(describeMissingForSending({ clientId, lineItems })).toBe(expectedMessage);
});
