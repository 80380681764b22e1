import { screen } from '@testing-library/react-native';

import { renderApp, withRepositories } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

export function openRow(title) {
  return pressButton(new RegExp(`^${title},`));
}

/** Launches the app, and opens the Settings row that has `title`. */
export async function openSettingsRow(title, seed = undefined, overrides = {}) {
  const services = await renderApp(seed, overrides);
  await openTab('Settings');
  await openRow(title);
  return services;
}

export function seedCompany(changes) {
  return ({ company }) => company.updateCompany(changes);
}

/** Ends the app, and returns the company that it stored. */
export function readStoredCompany(services) {
  screen.unmount();
  return withRepositories(services, ({ company }) => company.getCompany());
}
