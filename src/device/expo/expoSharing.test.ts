import { shareAsync } from 'expo-sharing';

import { RuleError } from '@/domain/RuleError';

import { createExpoSharing } from './expoSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { uri: 'file:///cache/Q-1.pdf', mimeType: 'application/pdf', dialogTitle: 'Share Q-1' };

let sharing;

function startPendingShare() {
  let closeShareSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
  const result = sharing.shareFile(REQUEST);
  return () => {
    closeShareSheet();
    return result;
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  sharing = createExpoSharing();
});
afterEach(() => jest.useRealTimers());

it('passes the URI, the MIME type and the title', async () => {
  await sharing.shareFile(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Q-1.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Share Q-1',
  });
});

it('refuses a second share while the sheet is opening', async () => {
  startPendingShare();

  await expect(sharing.shareFile(REQUEST)).rejects.toBeInstanceOf(RuleError);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('allows a share as soon as the previous one has closed', async () => {
  await sharing.shareFile(REQUEST);

  await expect(sharing.shareFile(REQUEST)).resolves.toBeUndefined();
});

it('allows a share after a failed one', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No view controller'));
  await expect(sharing.shareFile(REQUEST)).rejects.toThrow('No view controller');

  await expect(sharing.shareFile(REQUEST)).resolves.toBeUndefined();
});

it('allows a share five seconds after one that never settles', async () => {
  startPendingShare();
  jest.advanceTimersByTime(5000);

  await expect(sharing.shareFile(REQUEST)).resolves.toBeUndefined();
});

it('keeps guarding a new share when an older one settles late', async () => {
  const closeFirstShareSheet = startPendingShare();
  jest.advanceTimersByTime(5000);
  startPendingShare();

  await closeFirstShareSheet();

  await expect(sharing.shareFile(REQUEST)).rejects.toBeInstanceOf(RuleError);
});

it('tells the user to restart when Android has lost the result of a share', async () => {
  shareAsync.mockRejectedValue({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(sharing.shareFile(REQUEST)).rejects.toMatchObject({
    userMessage: 'An earlier share did not finish. Close Quotefold, open it again and share once more.',
  });
});
