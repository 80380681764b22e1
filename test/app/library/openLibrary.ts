import { screen } from '@testing-library/react-native';

import { buildServiceInput } from '../../builders';
import { renderApp } from '../../renderApp';
import { openTab, pressRadio } from '../../userActions';

/** Stores two services in Labor, one in Uncategorized, and a package of the first two. */
export async function seedLibrary({ categories, services, packages }) {
  const { id: categoryId } = await categories.createCategory('Labor');
  const survey = await services.createService(buildServiceInput({ categoryId }));
  const installation = await services.createService(
    buildServiceInput({ name: 'Installation', unit: 'hr', defaultPriceMinor: 6500, categoryId }),
  );
  await services.createService(
    buildServiceInput({ name: 'Étagère', unit: 'each', defaultPriceMinor: 9950, currency: 'EUR' }),
  );
  const items = [
    { serviceId: survey.id, quantity: 1 },
    { serviceId: installation.id, quantity: 2 },
  ];
  await packages.createPackage({ name: 'Fit-out', description: '', items });
  return { survey };
}

export async function openLibrary(sectionLabel, seed = seedLibrary) {
  const services = await renderApp(seed);
  await openTab('Library');
  await pressRadio(sectionLabel);
  return services;
}

/** Lists the labels of the buttons whose label matches `pattern`, in screen order. */
export function listButtonLabels(pattern) {
  return screen.queryAllByRole('button', { name: pattern }).map((row) => row.props.accessibilityLabel);
}
