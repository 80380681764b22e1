import { clientInputSchema, getClientName } from './client';
import { buildClientInput } from '../../test/builders';

it('names a client by company, or else by contact', () => {
  expect(getClientName({ company: 'Harbor Studio', contactName: 'Elena' })).toBe('Harbor Studio');
  expect(getClientName({ company: '', contactName: 'Elena' })).toBe('Elena');
});

it('accepts a client with only a contact name', () => {
  expect(clientInputSchema.safeParse(buildClientInput({ company: '', contactName: 'Elena' })).success).toBe(
    true,
  );
});

it('refuses a client whose names are blank', () => {
  expect(clientInputSchema.safeParse(buildClientInput({ company: '  ' })).error.issues).toMatchObject([
    { path: ['company'], message: 'Enter a company or a contact name.' },
  ]);
});
