import { Screen } from '@/components/layout/Screen';

export function CsvImportScreen() {
  return <Screen title="CsvImport">{null}</Screen>;
}
