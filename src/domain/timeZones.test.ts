import { execFileSync } from 'node:child_process';

/** Jest's copy of `process.env` cannot change the time zone, so `expression` runs in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { countDaysBetween, getMonthRange } = require('./calendar');
    const { formatLongDate } = require('./formatting');
    const { calculateValidUntil } = require('./validity');
    JSON.stringify(${expression});
  `;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

it.each([
  ['America/Los_Angeles', '2027-03-13', '2027-03-15'],
  ['Europe/Berlin', '2027-10-30', '2027-11-01'],
  // Santiago skips midnight, and Lord Howe Island shifts by 30 minutes.
  ['America/Santiago', '2027-09-03', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-03', '2027-04-05'],
])('counts two days of validity across daylight saving in %s', (timeZone, issueDate, expectedDate) => {
  const expression = `[calculateValidUntil('${issueDate}', 2), countDaysBetween('${issueDate}', '${expectedDate}')]`;

  expect(evaluateInTimeZone(timeZone, expression)).toEqual([expectedDate, 2]);
});

it('bounds a month at local midnight when its offset changes', () => {
  expect(evaluateInTimeZone('America/Los_Angeles', `getMonthRange('2027-03')`)).toEqual({
    start: '2027-03-01T08:00:00.000Z',
    end: '2027-04-01T07:00:00.000Z',
  });
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('prints the stored day in %s', (timeZone) => {
  expect(evaluateInTimeZone(timeZone, `formatLongDate('2027-01-01', 'en-US')`)).toBe('January 1, 2027');
});
