import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { openRepositories } from '@/database/openRepositories';

import { createFakeDeviceServices } from './fakes/createFakeDeviceServices';

/** Runs `operation` on the database of `services` while no app has it open. */
export async function withRepositories(services, operation) {
  const repositories = await openRepositories(services);
  const result = await operation(repositories);
  await repositories.close();
  return result;
}

/** Returns fake services whose database `seed` has filled. Fake timers are on from here. */
export async function createServices(seed = undefined, overrides = {}) {
  jest.useRealTimers();
  const services = await createFakeDeviceServices(overrides);
  if (seed) {
    await withRepositories(services, (repositories) => seed(repositories, services));
  }
  jest.useFakeTimers();
  return services;
}

/** Renders the whole app, and waits for its tabs. */
export async function launchApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
}

/** Launches the whole app on a database that `seed(repositories, services)` has filled, and returns its fakes. */
export async function renderApp(seed = undefined, overrides = {}) {
  const services = await createServices(seed, overrides);
  await launchApp(services);
  return services;
}

/** Ends the app without warning, as a phone does, and launches it again on the same device. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}
