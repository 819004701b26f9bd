import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getDraftTriage, parseAnswers } from '@/domain/scanDraft';
import { saveDraft } from '@/stores/actions/saveDraft';
import { draftStore } from '@/stores/draftStore';

import { useAction } from './useAction';
import { useSendScan } from './useSendScan';
import { useServices } from './useServices';

interface DraftSubmission {
  submitDraft: () => void;
  isSaving: boolean;
  isEmergencySheetOpen: boolean;
  /** Closes the sheet and continues the submission that it interrupted. */
  dismissEmergencySheet: () => void;
}

/** Emergency answers open the sheet before validation, storage, payment and the upload. */
export function useDraftSubmission(onInvalid: () => void): DraftSubmission {
  const router = useRouter();
  const services = useServices();
  const [isEmergencySheetOpen, setIsEmergencySheetOpen] = useState(false);
  const sendScan = useSendScan((scanId) => router.replace(`/scan/${scanId}/analyzing`));

  const saveAndSend = useAction(async () => {
    const { photo, answers: draftAnswers } = draftStore.getState();
    const answers = parseAnswers(draftAnswers);
    if (photo && answers) sendScan(await saveDraft(services, photo, answers));
    else onInvalid();
  });

  return {
    submitDraft() {
      Keyboard.dismiss();
      const { level } = getDraftTriage(draftStore.getState().answers);
      if (level === 'emergency') setIsEmergencySheetOpen(true);
      else saveAndSend.run();
    },
    isSaving: saveAndSend.isRunning,
    isEmergencySheetOpen,
    dismissEmergencySheet() {
      setIsEmergencySheetOpen(false);
      saveAndSend.run();
    },
  };
}
