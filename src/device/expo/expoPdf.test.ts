import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createExpoPdf } from './expoPdf';
import { createExportCache } from './exportCache';
import { listFilePaths, resetFileSystem, writeFile } from '../../../test/fakes/mockFileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const REQUEST = { html: '<p>Quote</p>', fileName: 'Q-2027-0001.pdf', paperSize: 'A4' };

let pdf;

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  printAsync.mockReset();
  printToFileAsync
    .mockReset()
    .mockImplementation(async () => ({ uri: writeFile(Paths.cache, 'Print/uuid.pdf', '%PDF').uri }));
  pdf = createExpoPdf(createExportCache());
});
afterEach(() => jest.useRealTimers());

describe('createPdf', () => {
  it('moves the rendered file to the requested name', async () => {
    const uri = await pdf.createPdf(REQUEST);

    expect(await new File(uri).text()).toBe('%PDF');
    expect(listFilePaths(Paths.cache)).toEqual([expect.stringMatching(/\/Q-2027-0001\.pdf$/)]);
  });

  it.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ])('passes the dimensions of %s', async (paperSize, width, height) => {
    await pdf.createPdf({ ...REQUEST, paperSize });

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
  });

  it('passes native margins on iOS and a fixed text zoom on Android', async () => {
    const expectedOptions = {
      ios: { margins: { top: 42, right: 42, bottom: 42, left: 42 } },
      android: { textZoom: 100 },
    }[Platform.OS];

    await pdf.createPdf(REQUEST);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Quote</p>',
      width: 595,
      height: 842,
      ...expectedOptions,
    });
  });

  it('asks for CSS page margins only on Android', () => {
    expect(pdf.pageMarginMode).toBe({ ios: 'native', android: 'css' }[Platform.OS]);
  });

  it('rejects when rendering fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('PDF not rendered'));

    await expect(pdf.createPdf(REQUEST)).rejects.toThrow('PDF not rendered');
  });

  it('leaves no timer after a render', async () => {
    await pdf.createPdf(REQUEST);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('starts a second render only when the first has timed out', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([pdf.createPdf(REQUEST), pdf.createPdf(REQUEST)]);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(await results).toMatchObject([
      { status: 'rejected', reason: { message: 'PDF rendering timed out after 60000 ms' } },
      { status: 'fulfilled' },
    ]);
  });
});

describe('printPdf', () => {
  it('prints the file and keeps it', async () => {
    const uri = await pdf.createPdf(REQUEST);

    expect(await pdf.printPdf(uri)).toBe('printed');
    expect(printAsync).toHaveBeenCalledWith({ uri });
    expect(new File(uri).exists).toBe(true);
  });

  it('reports a cancelled dialog as no error', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    expect(await pdf.printPdf('file:///a.pdf')).toBe('cancelled');
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(new Error('Printing job failed'));

    await expect(pdf.printPdf('file:///a.pdf')).rejects.toThrow('Printing job failed');
  });
});
