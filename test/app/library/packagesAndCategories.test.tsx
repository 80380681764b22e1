import { fireEvent, screen } from '@testing-library/react-native';

import { listButtonLabels, openLibrary, seedLibrary } from './openLibrary';
import { buildServiceInput } from '../../builders';
import { fillField, findField, flushUpdates, pressButton, pressControl, pressRadio } from '../../userActions';

it.each([
  ['Packages', 'No packages yet', 'New package'],
  ['Categories', 'No categories yet', 'New category'],
])('shows the empty state of %s', async (sectionLabel, expectedTitle, expectedButton) => {
  await openLibrary(sectionLabel, null);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
});

describe('packages', () => {
  it('creates a package with one sum per currency', async () => {
    await openLibrary('Packages');

    await pressButton('New package');
    await fillField('Name', 'Shelving');
    await pressButton('Add services');
    await pressControl('checkbox', /^Installation/);
    await pressControl('checkbox', /^Étagère/);
    await pressButton('Done (2)');
    await fillField('Quantity of Installation', '1,5');
    await pressButton('Save');

    expect(listButtonLabels(/^Shelving/)).toEqual(['Shelving, 2 services, $97.50 USD, €99.50 EUR']);
  });

  it('searches the services in the picker', async () => {
    await openLibrary('Packages');
    await pressButton(/^Fit-out/);
    await pressButton('Add services');

    await fillField('Search services', 'surv');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Site survey, $150.00');
  });

  it('updates the sum while a quantity is typed', async () => {
    await openLibrary('Packages');
    await pressButton(/^Fit-out/);

    await fillField('Quantity of Installation', '10');

    expect(screen.getByText('$800.00')).toBeOnTheScreen();
  });

  it('removes a service from a package', async () => {
    await openLibrary('Packages');
    await pressButton(/^Fit-out/);

    await pressButton('Remove Site survey');
    await pressButton('Save');

    expect(listButtonLabels(/^Fit-out/)).toEqual(['Fit-out, 1 service, $130.00 USD']);
  });

  it('refuses a quantity of 0 beside its field', async () => {
    await openLibrary('Packages');
    await pressButton(/^Fit-out/);

    await fillField('Quantity of Installation', '0');
    await pressButton('Save');

    expect((await findField('Quantity of Installation')).props.accessibilityHint).toBe(
      'Enter a number from 0.001 to 99999.',
    );
  });

  it('refuses a package without services', async () => {
    await openLibrary('Packages');

    await pressButton('New package');
    await fillField('Name', 'Shelving');
    await pressButton('Save');

    expect(screen.getByText('Add at least one service.')).toBeOnTheScreen();
  });

  it('returns to the unsaved package after a service is created from the picker', async () => {
    await openLibrary('Packages', null);
    await pressButton('New package');
    await fillField('Name', 'Shelving');
    await pressButton('Add services');

    await pressButton('New service');
    await fillField('Name', 'Oak shelf');
    await fillField('Price', '120');
    await pressButton('Save');

    expect(await findField('Name')).toHaveDisplayValue('Shelving');
  });

  it('deletes a package and keeps its services', async () => {
    await openLibrary('Packages');

    await pressButton(/^Fit-out/);
    await pressButton('Delete package');
    await pressButton('Delete');

    expect(screen.getByText('No packages yet')).toBeOnTheScreen();
    await pressRadio('Services');
    expect(listButtonLabels(/\$/)).toEqual(['Installation, $65.00 per hr', 'Site survey, $150.00 per visit']);
  });
});

describe('the limit of 500 services in a package', () => {
  /** Opens a package of `itemCount` services, and presses one more service in its picker. */
  async function addServiceToPackage(itemCount) {
    await openLibrary('Packages', async ({ services, packages }) => {
      const items = [];
      for (let index = 0; index < itemCount; index++) {
        const { id } = await services.createService(buildServiceInput({ name: `Part ${index}` }));
        items.push({ serviceId: id, quantity: 1 });
      }
      await services.createService(buildServiceInput({ name: 'Assembly' }));
      await packages.createPackage({ name: 'Fit-out', description: '', items });
    });
    await pressButton(/^Fit-out/);
    // A query by role takes seconds among this many rows.
    for (const text of ['Add services', 'Assembly']) {
      fireEvent.press(await screen.findByText(text));
      await flushUpdates();
    }
  }

  it('saves a package with the 500th service', async () => {
    await addServiceToPackage(499);

    for (const text of ['Done (500)', 'Save']) {
      fireEvent.press(screen.getByText(text));
      await flushUpdates();
    }

    expect(listButtonLabels(/^Fit-out/)).toEqual(['Fit-out, 500 services, $75,000.00 USD']);
  });

  it('refuses the 501st service', async () => {
    await addServiceToPackage(500);

    expect(screen.getByText('A package holds at most 500 services.')).toBeOnTheScreen();
    expect(screen.getByText('Done (500)')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  it('creates a category', async () => {
    await openLibrary('Categories');

    await pressButton('New category');
    await fillField('Category name', 'Finishes');
    await pressButton('Save category');

    expect(listButtonLabels(/\d service/)).toEqual(['Labor, 2 services', 'Finishes, 0 services']);
  });

  it('renames a category', async () => {
    await openLibrary('Categories');

    await pressButton(/^Labor/);
    await fillField('Category name', 'Site work');
    await pressButton('Save category');

    expect(listButtonLabels(/\d service/)).toEqual(['Site work, 2 services']);
  });

  it('shows a duplicate name beside the field', async () => {
    await openLibrary('Categories');

    await pressButton('New category');
    await fillField('Category name', 'labor');
    await pressButton('Save category');

    expect((await findField('Category name')).props.accessibilityHint).toBe(
      'A category with this name already exists. Choose another name.',
    );
  });

  it('says where the services of a deleted category go', async () => {
    await openLibrary('Categories');

    await pressButton(/^Labor/);
    await pressButton('Delete category');

    expect(screen.getByText(/^Its 2 services will move to Uncategorized\./)).toBeOnTheScreen();
  });

  it('adds the deleted category to a name that collides in Uncategorized', async () => {
    await openLibrary('Categories', async (repositories) => {
      await seedLibrary(repositories);
      await repositories.services.createService(buildServiceInput({ defaultPriceMinor: 100 }));
    });

    await pressButton(/^Labor/);
    await pressButton('Delete category');
    await pressButton('Delete');
    await pressRadio('Services');

    expect(screen.queryByText('Labor')).toBeNull();
    expect(listButtonLabels(/^Site survey/)).toEqual([
      'Site survey, $1.00 per visit',
      'Site survey (Labor), $150.00 per visit',
    ]);
  });
});
