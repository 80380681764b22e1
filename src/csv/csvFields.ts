import type { HEADER_SYNONYMS } from './headerSynonyms';

export type CsvKind = keyof typeof HEADER_SYNONYMS;
export type ColumnRole = keyof typeof HEADER_SYNONYMS.client | keyof typeof HEADER_SYNONYMS.service;

export const CSV_FIELD_LABELS = {
  company: 'Company',
  contactName: 'Contact name',
  clientName: 'Name (company or person)',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  taxId: 'Tax ID',
  notes: 'Notes',
  name: 'Name',
  price: 'Price',
  description: 'Description',
  categoryName: 'Category',
  unit: 'Unit',
  currency: 'Currency',
};
export type CsvField = keyof typeof CSV_FIELD_LABELS;

/** The fields that columns can be mapped to, in display order. */
export const CSV_FIELDS: Record<CsvKind, CsvField[]> = {
  client: ['company', 'contactName', 'clientName', 'email', 'phone', 'address', 'taxId', 'notes'],
  service: ['name', 'price', 'description', 'categoryName', 'unit', 'currency'],
};

/** A row needs a value in one of these fields. */
export const NAME_FIELDS: CsvField[] = ['company', 'contactName', 'clientName', 'name'];

export const FIELD_BY_ROLE: Record<ColumnRole, CsvField> = {
  company: 'company',
  displayName: 'clientName',
  customerName: 'clientName',
  contactName: 'contactName',
  firstName: 'contactName',
  middleName: 'contactName',
  lastName: 'contactName',
  email: 'email',
  phone: 'phone',
  phoneList: 'phone',
  fullAddress: 'address',
  street: 'address',
  houseNumber: 'address',
  city: 'address',
  region: 'address',
  postalCode: 'address',
  leadingPostalCode: 'address',
  country: 'address',
  taxId: 'taxId',
  notes: 'notes',
  serviceName: 'name',
  qualifiedName: 'name',
  itemCode: 'name',
  description: 'description',
  category: 'categoryName',
  unit: 'unit',
  price: 'price',
  cost: 'price',
  currency: 'currency',
};
