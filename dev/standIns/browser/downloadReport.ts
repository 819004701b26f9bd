import type { PdfDocument } from '@/types/services';

/** A page cannot write a PDF, so this downloads HTML that prints as one. Its CSS sets the margins. */
export async function downloadReport({ html, fileName, paperSize }: PdfDocument): Promise<void> {
  const printableHtml = html.replace(
    '</head>',
    `<style>@page { size: ${paperSize}; }</style></head>`,
  );
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([printableHtml], { type: 'text/html' }));
  link.download = fileName.replace(/\.pdf$/, '.html');
  link.click();
  URL.revokeObjectURL(link.href);
}
