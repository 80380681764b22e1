import { createStatusDetail, describeActivity } from './activity';

it.each([
  ['created', '', 'Quote created'],
  ['edited', '', 'Quote edited'],
  ['priceAdjusted', '1.1', 'Prices adjusted ×1.1'],
  ['exported', '', 'PDF exported'],
  ['shared', '', 'PDF shared'],
  ['printed', '', 'Printed'],
  ['duplicatedFrom', 'Q-2027-0001', 'Duplicated from Q-2027-0001'],
  ['statusChanged', createStatusDetail('Sent'), 'Marked as sent'],
  ['statusChanged', createStatusDetail('Draft'), 'Reverted to draft'],
  ['statusChanged', createStatusDetail('Expired'), 'Expired without an answer'],
  ['statusChanged', createStatusDetail('Accepted', 'Elena Marsh'), 'Signed by Elena Marsh'],
  ['statusChanged', 'constructor', 'Status changed'],
])('describes %s with detail "%s" as "%s"', (kind, detail, expectedSentence) => {
  expect(describeActivity({ kind, detail })).toBe(expectedSentence);
});
