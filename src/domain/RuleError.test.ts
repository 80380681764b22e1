import { getUserMessage, RuleError } from './RuleError';

it('returns the userMessage of a RuleError', () => {
  expect(getUserMessage(new RuleError('quoteId is unknown', 'This quote was deleted.'), 'Try again.')).toBe(
    'This quote was deleted.',
  );
});

it('hides the message of any other error', () => {
  expect(getUserMessage(new Error('SQLITE_FULL'), 'Try again.')).toBe('Try again.');
});
