import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createTransferServices } from '@/lib/adapters/transfer/transferServices';

const mockHandle = { offset: 0, writeBytes: jest.fn(), readBytes: jest.fn(), close: jest.fn() };
const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return {
      uri,
      exists: true,
      size: 42,
      create: jest.fn(),
      open: () => mockHandle,
      delete: () => mockDelete(uri),
    };
  }
  return { File: Entry, Directory: Entry, FileMode: {}, Paths: { cache: 'file:///cache' } };
});

const createFile = () => createTransferServices().fileSharing.createFile('run', 'gpx');

function pickFile(uri, { filePicker } = createTransferServices()) {
  getDocumentAsync.mockResolvedValue({ assets: uri && [{ name: 'weights.csv', uri }] });
  return filePicker.pickFile();
}

describe('fileSharing', () => {
  it('shares the file with its type for both platforms', async () => {
    await createFile().share();

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/run.gpx', {
      mimeType: 'application/gpx+xml',
      UTI: 'com.topografix.gpx',
    });
  });

  it('closes the file before it opens the share sheet', async () => {
    await createFile().share();

    expect(mockHandle.close.mock.invocationCallOrder[0]).toBeLessThan(
      shareAsync.mock.invocationCallOrder[0],
    );
  });

  it('deletes the previous export', () => {
    createFile();

    expect(mockDelete).toHaveBeenCalledWith('file:///cache/exports');
  });

  it('deletes a discarded file', () => {
    createFile().discard();

    expect(mockDelete).toHaveBeenLastCalledWith('file:///cache/exports/run.gpx');
  });
});

describe('filePicker', () => {
  it('resolves with null when the user cancels', async () => {
    expect(await pickFile(null)).toBeNull();
  });

  it('reads a range of the picked file', async () => {
    mockHandle.readBytes.mockImplementation((length) => [mockHandle.offset, length]);

    const file = await pickFile('file:///cache/first');

    expect(file.readBytes(10, 20)).toEqual([10, 20]);
  });

  it('deletes its copy of the previous file', async () => {
    const services = createTransferServices();
    await pickFile('file:///cache/first', services);

    await pickFile('file:///cache/second', services);

    expect(mockDelete.mock.calls).toEqual([['file:///cache/first']]);
  });
});
