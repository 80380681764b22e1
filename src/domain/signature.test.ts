import { signatureSchema } from './signature';

function isValidSignature(overrides) {
  return signatureSchema.safeParse({
    signerName: 'Elena',
    signedOn: '2027-03-19',
    pathData: 'M10 20L30 40',
    ...overrides,
  }).success;
}

it('limits pathData to 50,000 characters', () => {
  expect(isValidSignature({ pathData: 'M1 1'.padEnd(50_000, 'L2 2') })).toBe(true);
  expect(isValidSignature({ pathData: 'M1 1'.padEnd(50_001, 'L2 2') })).toBe(false);
});

it.each(['', 'L10 20', 'M1.5 2', 'M1 2"/><script>'])('refuses the pathData %j', (pathData) => {
  expect(isValidSignature({ pathData })).toBe(false);
});

it("requires the signer's name", () => {
  expect(isValidSignature({ signerName: ' ' })).toBe(false);
});
