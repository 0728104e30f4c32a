import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getPaper } from '@/lib/record/paper';

import { createDevicePdf } from './devicePdf';

const mockPaths = new Set<string>();
const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockPaths.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      mockPaths.add(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const path of mockPaths) if (path.startsWith(this.uri)) mockPaths.delete(path);
    }
    async move(destination, options) {
      await mockMove(options);
      this.delete();
      mockPaths.add(destination.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const REQUEST = { html: '<p>Coppa</p>', paper: getPaper('GB'), fileName: 'Coppa.pdf' };

function listFiles() {
  return [...mockPaths].filter((path) => path.endsWith('.pdf'));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPaths.clear();
  let printCount = 0;
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const uri = `file:///cache/Print/${++printCount}.pdf`;
    mockPaths.add(uri);
    return { uri, numberOfPages: 1 };
  });
});

it('prints with the size and margins of the paper, at a fixed text zoom', async () => {
  await createDevicePdf().printToFile(REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Coppa</p>',
    width: 595,
    height: 842,
    margins: REQUEST.paper.margins,
    textZoom: 100,
  });
});

it('moves the output to the requested file name before it resolves', async () => {
  const fileUri = await createDevicePdf().printToFile(REQUEST);

  expect(fileUri).toBe('file:///cache/records/Coppa.pdf');
  expect(listFiles()).toEqual([fileUri]);
});

it('keeps only the file of the latest export', async () => {
  await createDevicePdf().printToFile(REQUEST);
  await createDevicePdf().printToFile({ ...REQUEST, fileName: 'Tomme.pdf' });

  expect(listFiles()).toEqual(['file:///cache/records/Tomme.pdf']);
});

it('leaves no file when the move fails', async () => {
  mockMove.mockRejectedValue(new Error('No space left'));

  await expect(createDevicePdf().printToFile(REQUEST)).rejects.toThrow('No space left');
  expect(listFiles()).toEqual([]);
});

it('shares the file with the PDF type of both platforms', async () => {
  await createDevicePdf().shareFile('file:///cache/records/Coppa.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/records/Coppa.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
