import { EMPTY_CLIENT_INPUT } from '@/domain/client';

import { parseClientCsv } from './clientCsv';

const parseLines = (...lines) => parseClientCsv(Buffer.from(lines.join('\n')));
const parseClient = (...lines) => parseLines(...lines).clients[0];

/** Builds a one-row file under `headerLine`, with `values` keyed by header. */
function buildExport(headerLine, values) {
  const headers = headerLine.replace(/\s*\n\s*/g, '').split(',');
  expect(headers).toEqual(expect.arrayContaining(Object.keys(values)));
  return `${headers.join()}\n${headers.map((header) => `"${values[header] ?? ''}"`).join()}`;
}

const ADDRESS = '9 Mill Lane\nDover, DE 19901';
const EXPECTED_CLIENT = {
  company: 'Brûlé Bakery',
  contactName: 'Inès Okafor',
  email: 'ines@brule.example',
  phone: '+1 555 010 0177',
  address: ADDRESS,
  taxId: '',
  notes: '',
};
const { company, contactName, email, phone } = EXPECTED_CLIENT;
const [firstName, lastName, street, city, region, postalCode] = [
  'Inès',
  'Okafor',
  '9 Mill Lane',
  'Dover',
  'DE',
  '19901',
];
const fax = '555 010 0999';

// prettier-ignore
const PRODUCT_EXPORTS = [
  ['Google Contacts',
    `First Name,Middle Name,Last Name,Phonetic First Name,Name Prefix,Nickname,File As,Organization Name,Organization Title,
    Birthday,Notes,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,
    Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Postal Code,Website 1 - Value`,
    { 'First Name': firstName, 'Last Name': lastName, 'Organization Name': company, 'Organization Title': 'Owner',
      'E-mail 1 - Value': email, 'Phone 1 - Label': 'Work Fax', 'Phone 1 - Value': fax, 'Phone 2 - Label': 'Mobile',
      'Phone 2 - Value': phone, 'Address 1 - Formatted': ADDRESS, 'Address 1 - Street': street, 'Address 1 - City': city },
    { notes: 'Fax: 555 010 0999' }],
  ['Google Contacts before 2024',
    `Name,Given Name,Additional Name,Family Name,Yomi Name,Name Prefix,Billing Information,Notes,Group Membership,
    E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Address 1 - Type,Address 1 - Formatted,Address 1 - Street,
    Address 1 - City,Address 1 - Region,Address 1 - Postal Code,Organization 1 - Type,Organization 1 - Name`,
    { Name: 'Dr. Inès Okafor', 'Given Name': firstName, 'Family Name': lastName, 'E-mail 1 - Value': email,
      'Phone 1 - Value': phone, 'Address 1 - Street': street, 'Address 1 - City': city, 'Address 1 - Region': region,
      'Address 1 - Postal Code': postalCode, 'Organization 1 - Name': company },
    {}],
  ['Outlook',
    `Title,First Name,Middle Name,Last Name,Suffix,Company,Job Title,Business Street,Business Street 2,Business City,
    Business State,Business Postal Code,Business Country/Region,Home Street,Home City,Home Country/Region,Assistant's Phone,
    Business Fax,Business Phone,Home Fax,Home Phone,Mobile Phone,Account,E-mail Address,E-mail Type,E-mail Display Name,Notes`,
    { Title: 'Ms', 'First Name': firstName, 'Last Name': lastName, Company: company, 'Business Country/Region': 'USA',
      'Home Street': '9 Mill Lane', 'Home City': city, 'Business Fax': fax, 'Mobile Phone': phone, 'E-mail Address': email,
      'E-mail Type': 'SMTP', 'E-mail Display Name': 'Inès (ines@brule.example)' },
    { address: '9 Mill Lane\nDover' }],
  ['Thunderbird',
    `First Name,Last Name,Display Name,Nickname,Primary Email,Secondary Email,Screen Name,Work Phone,Home Phone,Fax Number,
    Pager Number,Mobile Number,Home Address,Home Address 2,Home City,Home State,Home ZipCode,Home Country,Work Address,
    Work Address 2,Work City,Work State,Work ZipCode,Work Country,Job Title,Department,Organization,Web Page 1,Notes,`,
    { 'First Name': firstName, 'Last Name': lastName, 'Display Name': 'Okafor, Inès', 'Primary Email': email,
      'Fax Number': fax, 'Mobile Number': phone, 'Work Address': street, 'Work City': city, 'Work State': region,
      'Work ZipCode': postalCode, Organization: company, 'Home Address': '2 Hill Road', 'Home City': 'Lewes' },
    { notes: 'Other address: 2 Hill Road, Lewes' }],
  ['Invoice Ninja',
    `Name,Number,User,Balance,Website,Private Notes,Client Phone,Street,Apt/Suite,City,State/Province,Postal Code,Country,
    Shipping Street,VAT Number,ID Number,Public Notes,Currency,First Name,Last Name,Contact Phone,Email`,
    { Name: company, Number: '0007', User: 'Owner', 'Private Notes': 'Side door', Street: street, City: city,
      'State/Province': region, 'Postal Code': postalCode, 'VAT Number': 'X123', 'First Name': firstName,
      'Last Name': lastName, 'Contact Phone': phone, Email: email },
    { taxId: 'X123', notes: 'Side door' }],
  ['Zoho',
    `Created Time,Display Name,Company Name,Salutation,First Name,Last Name,Phone,Currency Code,Notes,Billing Attention,
    Billing Address,Billing Street2,Billing City,Billing State,Billing Country,Billing Code,Billing Phone,Billing Fax,
    Shipping Address,Shipping Code,Owner Name,EmailID,MobilePhone,Customer ID,Customer Name,Contact Type`,
    { 'Display Name': company, 'Company Name': company, 'First Name': firstName, 'Last Name': lastName,
      'Billing Address': street, 'Billing City': city, 'Billing State': region, 'Billing Code': postalCode,
      'Billing Fax': fax, EmailID: email, MobilePhone: `'${phone}`, 'Contact Type': 'customer' },
    {}],
  ['Wave',
    `customer_name,email,contact_first_name,contact_last_name,customer_currency,account_number,phone,fax,mobile,toll_free,
    website,country,province/state,address_line_1,address_line_2,city,postal_code/zip_code,shipping_address,ship-to_contact,
    ship-to_country,ship-to_address_line_1,ship-to_city,ship-to_phone,delivery_instructions`,
    { customer_name: company, email, contact_first_name: firstName, contact_last_name: lastName, fax, mobile: phone,
      'province/state': region, address_line_1: street, city, 'postal_code/zip_code': postalCode, shipping_address: 'False' },
    {}],
  ['FreshBooks',
    'Organization,First Name,Last Name,Email,Phone,Street,Street 2,City,Province/State,Country,Postal Code,Notes',
    { Organization: company, 'First Name': firstName, 'Last Name': lastName, Email: email, Phone: phone, Street: street,
      City: city, 'Province/State': region, 'Postal Code': postalCode },
    {}],
  ['the QuickBooks customer list',
    'Name,Company name,Street Address,City,State,Country,Zip,Phone,Email,Customer type,Attachments,Open balance,Notes',
    { Name: contactName, 'Company name': company, 'Street Address': street, City: city, State: region, Zip: postalCode,
      Phone: phone, Email: email, 'Open balance': '0.00' },
    {}],
  ['the QuickBooks contact report',
    ',Customer full name,Phone numbers,Email,Full name,Bill address,Ship address',
    { 'Customer full name': company, 'Phone numbers': `Fax: ${fax} Mobile: ${phone}`, Email: email,
      'Full name': contactName, 'Bill address': ADDRESS, 'Ship address': ADDRESS },
    { notes: 'Fax: 555 010 0999' }],
  ['Xero',
    `*ContactName,AccountNumber,EmailAddress,FirstName,LastName,POAttentionTo,POAddressLine1,POAddressLine2,POCity,PORegion,
    POPostalCode,POCountry,SAAddressLine1,SACity,PhoneNumber,FaxNumber,MobileNumber,BankAccountName,TaxNumber,LegalName`,
    { '*ContactName': company, EmailAddress: email, FirstName: firstName, LastName: lastName, POAddressLine1: street,
      POCity: city, PORegion: region, POPostalCode: postalCode, FaxNumber: fax, MobileNumber: phone, TaxNumber: 'X123' },
    { taxId: 'X123' }],
];

describe('exports of other programs', () => {
  it.each(PRODUCT_EXPORTS)('reads %s', (_product, headerLine, values, overrides) => {
    expect(parseLines(buildExport(headerLine, values))).toEqual({
      clients: [{ ...EXPECTED_CLIENT, ...overrides }],
      skippedRows: [],
      warnings: [],
    });
  });
});

describe('typed sheets', () => {
  it.each([
    ['French', 'Société;Prénom;Nom;Courriel;Téléphone;Adresse;Code postal;Ville'],
    ['German', 'Firma;Vorname;Name;E-Mail;Telefon;Straße;PLZ;Ort'],
    ['Spanish', 'Empresa;Nombre;Apellidos;Correo electrónico;Teléfono;Dirección;Código postal;Ciudad'],
  ])('reads %s headers', (_language, headerLine) => {
    const client = parseClient(headerLine, `${company};Inès;Okafor;${email};${phone};Kai 3;01067;Dresden`);

    expect(client).toEqual({ ...EXPECTED_CLIENT, address: 'Kai 3\n01067 Dresden' });
  });

  it('joins a prefixed street with an unprefixed city', () => {
    expect(parseClient('Name,Billing address,City,Zip', 'Jo,1 Quay,Dover,19901').address).toBe(
      '1 Quay\nDover 19901',
    );
  });

  it('appends a house number to the street', () => {
    expect(parseClient('Name;Straße;Hausnummer', 'Jo;Kai;3a').address).toBe('Kai 3a');
  });

  it('reads a file with only a name column', () => {
    expect(parseLines('Name', 'Jo Birch', 'Sam Ash').clients).toEqual([
      { ...EMPTY_CLIENT_INPUT, contactName: 'Jo Birch' },
      { ...EMPTY_CLIENT_INPUT, contactName: 'Sam Ash' },
    ]);
  });

  it('reads a Contact column of numbers as the phone', () => {
    expect(parseClient('Name,Contact', 'Jo,555 0100')).toMatchObject({
      contactName: 'Jo',
      phone: '555 0100',
    });
  });
});

describe('names', () => {
  it.each([
    ['a person without a company', 'Jo Birch,,Jo,Birch', { company: '', contactName: 'Jo Birch', notes: '' }],
    ['a company without a person', 'Oak Ltd,Oak Ltd,,', { company: 'Oak Ltd', contactName: '', notes: '' }],
    ['a display name alone', 'Jo Birch,,,', { company: '', contactName: 'Jo Birch', notes: '' }],
    ['a nickname', 'Joey,,Jo,Birch', { company: '', contactName: 'Jo Birch', notes: 'Other name: Joey' }],
  ])('reads %s', (_description, line, expectedNames) => {
    expect(parseClient('Display Name,Company,First Name,Last Name', line)).toMatchObject(expectedNames);
  });

  it('keeps a company that is named after its owner', () => {
    expect(parseClient('Customer,Full name', 'Jo Birch Roofing,Jo Birch')).toMatchObject({
      company: 'Jo Birch Roofing',
      contactName: 'Jo Birch',
    });
  });

  it('skips a row without a name, giving its spreadsheet row number', () => {
    const { skippedRows } = parseLines(
      'Clients',
      '',
      'Name,Email,Notes',
      'Jo,,"two\nlines"',
      '',
      ',x@y.example,',
    );

    expect(skippedRows).toEqual([{ rowNumber: 6, reason: 'There is no company or contact name.' }]);
  });
});

describe('emails', () => {
  it.each([' ::: ', '; ', ', ', ' ', '\n', ' / '])('keeps the address after %j in the notes', (separator) => {
    expect(parseClient('Name,Email', `Jo,"a@x.example${separator}b@x.example"`)).toMatchObject({
      email: 'a@x.example',
      notes: 'Other email: b@x.example',
    });
  });

  it.each(['Jo Birch <jo@x.example>', 'mailto:jo@x.example'])('reads the address in %s', (text) => {
    expect(parseClient('Name,Email', `Jo,${text}`)).toMatchObject({ email: 'jo@x.example', notes: '' });
  });

  it('imports a client with an invalid email, and warns', () => {
    const { clients, warnings } = parseLines('Name,Email', 'Jo,jo birch@x.example');

    expect(clients).toMatchObject([{ email: '', notes: 'Other email: jo birch@x.example' }]);
    expect(warnings).toEqual([
      { rowNumber: 2, reason: '“jo birch@x.example” is not an email address, so it is kept in the notes.' },
    ]);
  });
});

describe('phones', () => {
  it('takes the first filled column of each row, and keeps the other numbers', () => {
    const { clients } = parseLines('Name,Mobile,Phone', 'Jo,111,', 'Sam,222,333');

    expect(clients).toMatchObject([{ phone: '111' }, { phone: '333', notes: 'Other phone: 222' }]);
  });

  it.each(['Fax', 'Fax Number', 'Phone (fax)'])('does not read %s as the phone', (header) => {
    expect(parseClient(`Name,${header}`, 'Jo,111').phone).toBe('');
  });

  it('reads a number that is wrapped in a text formula', () => {
    expect(parseClient('Name,Phone', 'Jo,"=""0113"""').phone).toBe('0113');
  });

  it('warns about a number that a spreadsheet turned into an exponent', () => {
    const { clients, warnings } = parseLines('Name,Phone', 'Jo,4.47701E+11');

    expect(clients).toMatchObject([{ phone: '', notes: 'Other phone: 4.47701E+11' }]);
    expect(warnings).toHaveLength(1);
  });
});

describe('text limits', () => {
  it.each([
    ['Company', 200, 'Company: Use at most 200 characters.'],
    ['Address', 5000, 'Address: Use at most 5,000 characters.'],
    ['Notes', 20_000, 'Notes: Use at most 20,000 characters.'],
  ])('imports %s at its limit and skips it past that', (header, maxLength, reason) => {
    const lines = [maxLength, maxLength + 1].map((length) => `Jo,${'x'.repeat(length)}`);
    const { clients, skippedRows } = parseLines(`Contact name,${header}`, ...lines);

    expect(clients).toHaveLength(1);
    expect(skippedRows).toEqual([{ rowNumber: 3, reason }]);
  });
});
