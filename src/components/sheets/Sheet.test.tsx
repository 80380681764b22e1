import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { mockSystemBack } from '../../../test/systemBack';
import { Button } from '../Button';
import { PromptProvider } from './PromptProvider';
import { Sheet } from './Sheet';

function NestedSheets({ hasUnsavedChanges = false }) {
  const [openSheetCount, setOpenSheetCount] = useState(1);
  return (
    <PromptProvider>
      <Button label="Behind" onPress={() => {}} />
      {openSheetCount >= 1 && (
        <Sheet title="First" hasUnsavedChanges={hasUnsavedChanges} onClose={() => setOpenSheetCount(0)}>
          <Button label="Open second" onPress={() => setOpenSheetCount(2)} />
        </Sheet>
      )}
      {openSheetCount >= 2 && <Sheet title="Second" onClose={() => setOpenSheetCount(1)} />}
    </PromptProvider>
  );
}

function pressButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

function getVisibleTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', async () => {
  await renderAsync(<NestedSheets />);

  expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
});

it('closes only the top sheet on Android back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const pressSystemBack = mockSystemBack();
  await renderAsync(<NestedSheets />);
  await pressButton('Open second');

  await pressSystemBack();

  expect(getVisibleTitles()).toEqual(['First']);
});

it('stays open when the user keeps editing unsaved changes', async () => {
  await renderAsync(<NestedSheets hasUnsavedChanges />);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(getVisibleTitles()).toEqual(['First']);
});

it('closes when the user discards unsaved changes', async () => {
  await renderAsync(<NestedSheets hasUnsavedChanges />);

  await pressButton('Close');
  await pressButton('Discard');

  expect(getVisibleTitles()).toEqual([]);
});

it('pads its content by the height of the keyboard', async () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: 300 }));

  await renderAsync(<NestedSheets />);

  expect(screen.UNSAFE_root.findAll((node) => node.props.style?.paddingBottom === 312)).not.toEqual([]);
});

it('hides its header while the keyboard leaves room for one field only', async () => {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: 660 }));

  await renderAsync(<NestedSheets />);

  expect(getVisibleTitles()).toEqual([]);
});
