import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Size } from '@/types/geometry';
import type { PdfDocument } from '@/types/services';

/** Android accepts only whole points. */
const PAPER_SIZES_PT: Record<PdfDocument['paperSize'], Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** 14 mm. iOS ignores the report's `@page` margin, and Android ignores this one. */
const MARGIN_PT = 40;

/** Path separators, URI delimiters and characters that a recipient's file system can reject. */
const RESERVED_CHARACTERS_PATTERN = /[/\\:*?"<>|#%]/g;

/** The PDF stays until `deleteTemporaryFiles`, because an Android app can read it after this returns. */
export async function sharePdf({ html, fileName, paperSize }: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...PAPER_SIZES_PT[paperSize],
    margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
  });

  const printedFile = new File(uri);
  const namedFile = new File(
    printedFile.parentDirectory,
    fileName.replace(RESERVED_CHARACTERS_PATTERN, '-'),
  );
  await printedFile.move(namedFile, { overwrite: true });

  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
