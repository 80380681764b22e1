import { fireEvent, screen } from '@testing-library/react-native';

import { buildClientInput, buildLineItem } from '../../builders';
import { createServices, launchApp, renderApp, restartApp } from '../../renderApp';
import { seedQuote } from '../../seeds';
import { pressButton, pressRadio } from '../../userActions';

const FEBRUARY_10 = new Date(2027, 1, 10, 10);
const MARCH_18 = new Date(2027, 2, 18, 10);

/** February: 0001 accepted. March: 0002 accepted, 0003 accepted in EUR, 0004 declined, 0005 sent, 0006 draft. */
async function seedTwoMonths(repositories, { clock }) {
  const { clients, quotes } = repositories;
  const { id: clientId } = await clients.createClient(buildClientInput());
  async function seedSentQuote(unitPriceMinor, overrides = {}) {
    const lineItems = [buildLineItem({ unitPriceMinor })];
    const quoteId = await seedQuote(repositories, { clientId, lineItems, ...overrides });
    await quotes.markSent(quoteId);
    return quoteId;
  }

  clock.setNow(FEBRUARY_10);
  await quotes.markAccepted(await seedSentQuote(70000));
  clock.setNow(MARCH_18);
  await quotes.markAccepted(await seedSentQuote(25000));
  await quotes.markAccepted(await seedSentQuote(90000, { currency: 'EUR' }));
  await quotes.markDeclined(await seedSentQuote(10000));
  await seedSentQuote(10000, { validityDays: 7 });
  await seedQuote(repositories);
}

function getListedSequenceNumbers() {
  return screen
    .getAllByRole('button', { name: /^Q-2027-/ })
    .map((row) => Number(row.props.accessibilityLabel.slice(7, 11)));
}

describe('figures', () => {
  it.each([
    ['Created, 5', [6, 5, 4, 3, 2]],
    ['Sent, 4', [5, 4, 3, 2]],
    ['Accepted, 2', [3, 2]],
    ['Declined, 1', [4]],
    ['Accepted in March, $250.00 USD', [2]],
    ['1 quote in another currency not included', [3]],
    ['Acceptance rate, 67%', [4, 3, 2]],
    ['1 expiring soon', [5]],
    ['See all', [6, 5, 4, 3, 2, 1]],
  ])('opens exactly the quotes behind "%s"', async (figure, expectedSequenceNumbers) => {
    await renderApp(seedTwoMonths);

    await pressButton(figure);

    expect(getListedSequenceNumbers()).toEqual(expectedSequenceNumbers);
  });

  it('lists the five most recent quotes', async () => {
    await renderApp(seedTwoMonths);
    await screen.findByText('Recent quotes');

    expect(getListedSequenceNumbers()).toEqual([6, 5, 4, 3, 2]);
  });

  it('shows a change that was made on another screen', async () => {
    await renderApp(seedTwoMonths);
    await pressButton(/^Q-2027-0005/);

    await pressButton('Mark accepted');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Accepted in March, $350.00 USD' })).toBeOnTheScreen();
  });

  it('has no Follow up section when no sent quote expires within 7 days', async () => {
    await renderApp((repositories) => seedQuote(repositories));
    await screen.findByText('Recent quotes');

    expect(screen.queryByText('Follow up')).toBeNull();
  });

  it('offers a retry after a failed read', async () => {
    const services = await createServices(seedTwoMonths);
    services.databaseFile.shouldFailStatement = (sql) => sql.includes('total(');
    await launchApp(services);
    await screen.findByText('Couldn’t load this');

    services.databaseFile.shouldFailStatement = () => false;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Created, 5' })).toBeOnTheScreen();
  });
});

describe('month selection', () => {
  const FEBRUARY_VALUE = 'Accepted in February, $700.00 USD';

  it('steps to the previous month', async () => {
    await renderApp(seedTwoMonths);

    await pressButton('Previous month');

    expect(screen.getByRole('button', { name: FEBRUARY_VALUE })).toBeOnTheScreen();
  });

  it('steps to the next month', async () => {
    await renderApp(seedTwoMonths);

    await pressButton('Next month');

    expect(screen.getByRole('button', { name: 'Accepted in April, $0.00 USD' })).toBeOnTheScreen();
  });

  it('jumps to a month of another year', async () => {
    await renderApp(seedTwoMonths);

    await pressButton('Choose month, March 2027');
    await pressButton('Previous year');
    await pressRadio('July 2026');

    expect(screen.getByRole('button', { name: 'Accepted in July 2026, $0.00 USD' })).toBeOnTheScreen();
  });

  it('selects the month of a pressed bar', async () => {
    await renderApp(seedTwoMonths);
    const bar = await screen.findByRole('button', { name: 'February, $700.00' });
    fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 330 } } });

    await pressButton('February, $700.00');

    expect(screen.getByRole('button', { name: FEBRUARY_VALUE })).toBeOnTheScreen();
  });

  it('gives the chart a spoken summary', async () => {
    await renderApp(seedTwoMonths);

    expect(
      await screen.findByLabelText(
        /^Accepted value by month in USD: .*February, \$700\.00; March, \$250\.00$/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('backup reminder', () => {
  async function launchAfterDays(dayCount) {
    const services = await createServices((repositories) => seedQuote(repositories));
    services.clock.setNow(new Date(2027, 2, 18 + dayCount, 10));
    await launchApp(services);
    await screen.findByText('Recent quotes');
    return services;
  }

  it('is absent 29 days after the first change', async () => {
    await launchAfterDays(29);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('appears 30 days after the first change, and opens the backup screen', async () => {
    await launchAfterDays(30);

    await pressButton(/^Time for a backup/);

    expect(screen.getByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const services = await launchAfterDays(30);

    await pressButton('Dismiss backup reminder');
    await restartApp(services);
    await screen.findByText('Recent quotes');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
