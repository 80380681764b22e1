import {
  calendarDateSchema,
  currencySchema,
  emailSchema,
  idSchema,
  percentSchema,
  quantitySchema,
  timestampSchema,
  unitPriceSchema,
  validityDaysSchema,
} from './valueSchemas';

const SCHEMAS = {
  calendarDateSchema,
  currencySchema,
  idSchema,
  percentSchema,
  quantitySchema,
  timestampSchema,
  unitPriceSchema,
  validityDaysSchema,
};

it.each([
  ['quantitySchema', 0.001, 0],
  ['quantitySchema', 99_999, 99_999.001],
  ['quantitySchema', 1.005, 1.0005],
  ['unitPriceSchema', 0, -1],
  ['unitPriceSchema', 10 ** 10, 10 ** 10 + 1],
  ['unitPriceSchema', 1, 1.5],
  ['percentSchema', 0, -0.001],
  ['percentSchema', 100, 100.001],
  ['percentSchema', 9.975, 9.9751],
  ['validityDaysSchema', 0, -1],
  ['validityDaysSchema', 3650, 3651],
  ['calendarDateSchema', '2028-02-29', '2027-02-29'],
  ['timestampSchema', '2027-03-18T09:30:00.000Z', '2027-03-18T09:30:00.000+01:00'],
  ['currencySchema', 'MXN', 'BRL'],
  ['idSchema', 'a'.repeat(64), 'a'.repeat(65)],
])('%s accepts %s and refuses %s', (schemaName, validValue, invalidValue) => {
  expect(SCHEMAS[schemaName].safeParse(validValue).success).toBe(true);
  expect(SCHEMAS[schemaName].safeParse(invalidValue).success).toBe(false);
});

it.each(['', 'elena@harbor.example', "o'brien+quotes@mail.harbor.example", 'jördis@weiß.example'])(
  'accepts the email address "%s"',
  (email) => {
    expect(emailSchema.parse(` ${email} `)).toBe(email);
  },
);

it.each(['elena', 'elena@harbor', 'elena@harbor..example', 'e m@harbor.example', 'a@b.example,c@d.example'])(
  'refuses the email address "%s"',
  (email) => {
    expect(emailSchema.safeParse(email).error.issues[0].message).toBe(
      'Enter an email address such as name@example.com.',
    );
  },
);
