import { CompanyGate } from './CompanyGate';
import { NumberingForm } from './numbering/NumberingForm';

export function NumberingSettingsScreen() {
  return <CompanyGate title="Numbering" Form={NumberingForm} />;
}
