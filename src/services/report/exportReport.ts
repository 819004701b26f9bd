import { getCalendarDate } from '@/domain/calendarDate';
import type { Services } from '@/types/services';

import { renderReport, type ReportSubject } from './renderReport';

const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH', 'PR'];

export async function exportReport(services: Services, subject: ReportSubject): Promise<void> {
  const { fileStorage } = services;
  const photosByScanId = new Map<string, string>();
  for (const { id, imageLocalUri } of subject.chain) {
    if (fileStorage.hasPhoto(imageLocalUri)) {
      photosByScanId.set(id, await fileStorage.readPhotoBase64(imageLocalUri));
    }
  }

  await services.sharePdf({
    html: renderReport(subject, photosByScanId),
    // The name holds nothing that the user typed and nothing that identifies the person.
    fileName: `Weltwise-report-${getCalendarDate(subject.now)}.pdf`,
    paperSize: LETTER_PAPER_REGIONS.includes(subject.settings.region) ? 'letter' : 'a4',
  });
}
