import type { IconName } from '@/components/Icon';
import type { CsvKind } from '@/csv/csvFields';

interface ImportContent {
  icon: IconName;
  heading: string;
  sourceHint: string;
  columnHint: string;
}

export const IMPORT_CONTENT: Record<CsvKind, ImportContent> = {
  client: {
    icon: 'users',
    heading: 'Bring in your clients',
    sourceHint: 'From Google Contacts, Outlook, QuickBooks, Xero, Wave, Zoho or any spreadsheet.',
    columnHint: 'Such as Company, Contact name, Email, Phone and Address.',
  },
  service: {
    icon: 'layers',
    heading: 'Bring in your price list',
    sourceHint: 'From QuickBooks, Xero, Wave, Zoho, FreshBooks or any spreadsheet.',
    columnHint: 'Name and Price are needed. Unit, Category and Description come along too.',
  },
};
