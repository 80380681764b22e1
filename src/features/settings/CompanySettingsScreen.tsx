import { CompanyForm } from './company/CompanyForm';
import { CompanyGate } from './CompanyGate';

export function CompanySettingsScreen() {
  return <CompanyGate title="Company" Form={CompanyForm} />;
}
