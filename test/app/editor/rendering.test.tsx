import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openNewQuote, openSavedQuote } from './editorActions';
import { buildLineItem } from '../../builders';
import { fillField, pressButton, resizeWindow } from '../../userActions';

let mockRenderedTexts = [];

// Every row and section shows its text through AppText, which renders whenever its parent does.
jest.mock('@/components/AppText', () => {
  const { AppText } = jest.requireActual('@/components/AppText');
  return {
    AppText: (props) => {
      mockRenderedTexts.push([props.children].flat().join(''));
      return <AppText {...props} />;
    },
  };
});

/** One text of each part of the editor. */
const PART_TEXT =
  /^(Line \d+|Subtotal|New quote|Edit quote|Choose or add a client|Items|Custom item|Deposit|Save draft)$/;

async function listRenderedParts(action) {
  mockRenderedTexts = [];
  await action();
  return mockRenderedTexts.filter((text) => PART_TEXT.test(text));
}

it('re-renders only the changed line and the totals when typing in a 200-line quote', async () => {
  const lineItems = Array.from({ length: 200 }, (_, index) => buildLineItem({ name: `Line ${index}` }));
  await openSavedQuote({ lineItems });
  await pressButton(/^Line 3,/);
  // The first change arms the discard prompt.
  await fillField('Unit price', '7');

  expect(await listRenderedParts(() => fillField('Unit price', '75'))).toEqual(['Line 3', 'Subtotal']);
});

it('re-renders no other part when typing the title', async () => {
  await openNewQuote();
  await fillField('Title', 'K');

  expect(await listRenderedParts(() => fillField('Title', 'Ki'))).toEqual([]);
});

describe('with the keyboard open', () => {
  const getClosedKeyboardState = jest.mocked(useKeyboardState).getMockImplementation();
  afterEach(() => jest.mocked(useKeyboardState).mockImplementation(getClosedKeyboardState));

  it('shows the totals on a large phone and hides them on a small one', async () => {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selector) => selector({ isVisible: true, height: 260 }));
    await openNewQuote();
    expect(screen.getByLabelText('Total USD, $0.00')).toBeOnTheScreen();

    await resizeWindow(320, 568);
    expect(screen.queryByLabelText('Total USD, $0.00')).toBeNull();
    expect(screen.getByRole('button', { name: 'Save draft' })).toBeOnTheScreen();
  });
});
