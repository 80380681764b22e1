import { CompanyGate } from './CompanyGate';
import { PdfStyleForm } from './pdf-style/PdfStyleForm';

export function PdfStyleSettingsScreen() {
  return <CompanyGate title="PDF style" Form={PdfStyleForm} />;
}
