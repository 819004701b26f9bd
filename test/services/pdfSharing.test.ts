import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharePdf } from '@/services/pdfSharing';
import { deleteTemporaryFiles } from '@/services/temporaryFiles';

import { deleteAllFiles, listFileUris, writeFile } from './mockFileSystem';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Report</p>', fileName: 'report.pdf', paperSize: 'a4' } as const;

beforeEach(() => {
  deleteAllFiles(Paths.cache);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const { uri } = await writeFile(Paths.cache, 'Print/generated.pdf');
    return { uri, numberOfPages: 1 };
  });
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const)('prints %s at %i by %i points with 14 mm margins', async (paperSize, width, height) => {
  await sharePdf({ ...DOCUMENT, paperSize });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width,
    height,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test.each([
  ['report.pdf', 'report.pdf'],
  ['Weltwise Zoë.pdf', 'Weltwise Zoë.pdf'],
  ['../100%#1?.pdf', '..-100--1-.pdf'],
])('shares fileName %j as the PDF %j', async (fileName, expectedName) => {
  const expectedUri = new File(Paths.cache, 'Print', expectedName).uri;

  await sharePdf({ ...DOCUMENT, fileName });

  expect(listFileUris(Paths.cache)).toEqual([expectedUri]);
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('replaces an earlier export of the same name', async () => {
  await sharePdf(DOCUMENT);

  await sharePdf(DOCUMENT);

  expect(listFileUris(Paths.cache)).toHaveLength(1);
});

test('deleteTemporaryFiles deletes a shared PDF', async () => {
  await sharePdf(DOCUMENT);

  await deleteTemporaryFiles();

  expect(listFileUris(Paths.cache)).toEqual([]);
});
