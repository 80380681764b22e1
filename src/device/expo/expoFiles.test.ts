import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createExpoFiles } from './expoFiles';
import { createExportCache } from './exportCache';
import { listFilePaths, resetFileSystem, writeFile } from '../../../test/fakes/mockFileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const createFiles = () => createExpoFiles(createExportCache());

function failNextWriteAfterTruncation() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });
}

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('documents', () => {
  it('stores the decoded bytes under the relative name', async () => {
    await createFiles().writeDocument('logo.png', 'bG9nbw==');

    expect(await new File(Paths.document, 'logo.png').text()).toBe('logo');
  });

  it('replaces an existing document', async () => {
    writeFile(Paths.document, 'logo.png', 'old');

    await createFiles().writeDocument('logo.png', 'bmV3');

    expect(await createFiles().readDocument('logo.png')).toBe('bmV3');
  });

  it('keeps the existing document when a write fails', async () => {
    writeFile(Paths.document, 'logo.png', 'old');
    failNextWriteAfterTruncation();

    await expect(createFiles().writeDocument('logo.png', 'bmV3')).rejects.toThrow('No space left');

    expect(await new File(Paths.document, 'logo.png').text()).toBe('old');
  });

  it('reads a missing document as null', async () => {
    expect(await createFiles().readDocument('logo.png')).toBeNull();
  });

  it('deletes a document, and ignores a second deletion', async () => {
    writeFile(Paths.document, 'logo.png', 'old');

    await createFiles().deleteDocument('logo.png');
    await createFiles().deleteDocument('logo.png');

    expect(listFilePaths(Paths.document)).toEqual([]);
  });

  it('refuses a name that addresses another directory', async () => {
    await expect(createFiles().deleteDocument('SQLite/quotefold.db')).rejects.toThrow('Unsafe fileName');
  });
});

describe('exports', () => {
  it('writes the text to the cache under the given name', async () => {
    const uri = await createFiles().writeExport('clients.csv', 'Łódź');

    expect(uri).toMatch(/^file:\/\/\/mock\/cache\/.*\/clients\.csv$/);
    expect(await new File(uri).text()).toBe('Łódź');
  });

  it('does not overwrite an earlier export with the same name', async () => {
    const files = createFiles();
    const firstUri = await files.writeExport('clients.csv', 'first');

    await files.writeExport('clients.csv', 'second');

    expect(await new File(firstUri).text()).toBe('first');
  });

  it('clears the exports of an earlier launch and keeps those of this one', async () => {
    await createFiles().writeExport('earlier.csv', '');
    const files = createFiles();
    await files.writeExport('current.csv', '');

    await files.clearExports();

    expect(listFilePaths(Paths.cache)).toEqual([expect.stringMatching(/\/current\.csv$/)]);
  });

  it('clears printed PDFs and picker copies, and nothing else', async () => {
    for (const name of ['Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'WebView']) {
      writeFile(Paths.cache, `${name}/file`, '');
    }

    await createFiles().clearExports();

    expect(listFilePaths(Paths.cache)).toEqual(['WebView/file']);
  });
});

describe('pickFile', () => {
  function pickCopy(content) {
    const { uri } = writeFile(Paths.cache, 'DocumentPicker/copy', content);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'a.csv', size: null }] });
    return createFiles().pickFile();
  }

  it('offers files of every type', async () => {
    await pickCopy('');

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('reports the original name and the size of the copy', async () => {
    expect(await pickCopy('é,b')).toMatchObject({ name: 'a.csv', sizeBytes: 4 });
  });

  it('reads the copy as text or as bytes', async () => {
    const file = await pickCopy('é');

    expect(await file.readText()).toBe('é');
    expect([...(await file.readBytes())]).toEqual([0xc3, 0xa9]);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createFiles().pickFile()).toBeNull();
  });
});

it('offers saveToDirectory only on Android', () => {
  expect(createFiles().saveToDirectory).toEqual({ ios: null, android: expect.any(Function) }[Platform.OS]);
});

describe('saveToDirectory', () => {
  function saveBackup() {
    jest.replaceProperty(Platform, 'OS', 'android');
    return createFiles().saveToDirectory({ fileName: 'b.json', mimeType: 'application/json', text: '{}' });
  }

  it('writes the file in the chosen directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    expect(await saveBackup()).toBe('saved');
    expect(await new File(Paths.document, 'b.json').text()).toBe('{}');
  });

  it('reports a cancelled picker as no error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await saveBackup()).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(saveBackup()).rejects.toThrow('No activity');
  });

  it('leaves no partial file when the write fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
    failNextWriteAfterTruncation();

    await expect(saveBackup()).rejects.toThrow('No space left');

    expect(listFilePaths(Paths.document)).toEqual([]);
  });
});
