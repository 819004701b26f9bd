import { parseAnswers } from '@/domain/scanDraft';
import { startEditDraft } from '@/stores/actions/draft';
import { saveDraft } from '@/stores/actions/saveDraft';
import { draftStore } from '@/stores/draftStore';
import { scanStore } from '@/stores/scanStore';
import { tickTrackStore } from '@/stores/tickTrackStore';

import {
  buildFollowUp,
  buildPendingScan,
  buildTickTrack,
  getTimestamp,
} from '../support/factories';
import { seedData, services } from '../support/testEnvironment';

const unsentScan = buildPendingScan({ createdAt: getTimestamp(-1) });
const NEW_PHOTO = { uri: 'file:///cache/new.jpg', createdAt: getTimestamp(0) };

async function resubmitScan(photoChanges = {}, answerChanges = {}) {
  await seedData({ scans: [unsentScan] });
  startEditDraft(services.fileStorage, unsentScan);
  const { photo, answers } = draftStore.getState();
  return saveDraft(
    services,
    { ...photo, ...photoChanges },
    parseAnswers({ ...answers, ...answerChanges }),
  );
}

test.each([
  ['a new photo', NEW_PHOTO, {}],
  ['a corrected person and site', {}, { personLabel: 'Sam', bodySite: 'leg' }],
])('%s replaces the unsent scan', async (_, photoChanges, answerChanges) => {
  const scanId = await resubmitScan(photoChanges, answerChanges);

  expect(scanStore.getItems()).toMatchObject([{ id: scanId }]);
  expect(services.fileStorage.listPhotoPaths()).toEqual([`photos/${scanId}.jpg`]);
});

test.each([{ personLabel: 'Sam' }, { bodySite: 'leg' }])(
  'a new photo with %j is a separate scan',
  async (answerChanges) => {
    await resubmitScan(NEW_PHOTO, answerChanges);

    expect(scanStore.getItem(unsentScan.id)).toEqual(unsentScan);
  },
);

test('follow-ups move to the scan that replaces their first scan', async () => {
  const followUp = buildFollowUp(unsentScan, 0.5, { symptoms: ['fever'] });
  await seedData({ scans: [followUp] });

  const scanId = await resubmitScan();

  expect(scanStore.getItem(followUp.id)).toEqual({ ...followUp, parentScanId: scanId });
});

test('a tick track moves to the scan that replaces its first scan', async () => {
  await seedData({ tracks: [buildTickTrack({ scanId: unsentScan.id })] });

  const scanId = await resubmitScan();

  expect(tickTrackStore.getItems()).toMatchObject([{ scanId }]);
});
