import { CompanyGate } from './CompanyGate';
import { TermsForm } from './terms/TermsForm';

export function TermsSettingsScreen() {
  return <CompanyGate title="Terms and conditions" Form={TermsForm} />;
}
