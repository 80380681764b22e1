import { CompanyGate } from './CompanyGate';
import { DefaultsForm } from './defaults/DefaultsForm';

export function DefaultsSettingsScreen() {
  return <CompanyGate title="Defaults" Form={DefaultsForm} />;
}
