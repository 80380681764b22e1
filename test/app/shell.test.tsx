import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { openTab } from '../userActions';

it.each(['Quotes', 'Clients', 'Library', 'Settings'])('opens the %s tab', async (tabName) => {
  await renderApp();

  await openTab(tabName);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});
