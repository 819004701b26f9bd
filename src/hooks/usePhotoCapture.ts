import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { pickLibraryPhoto } from '@/services/photoLibrary';
import { FaceAtCenterError } from '@/services/preparePhoto';
import { setDraftPhoto } from '@/stores/actions/draft';
import { draftStore } from '@/stores/draftStore';

import { useAction } from './useAction';
import { useServices } from './useServices';

export type CaptureError = 'camera' | 'library' | 'processing' | 'face_at_center';

interface PhotoSource {
  name: 'camera' | 'library';
  /** Resolves to null when the user cancels. */
  getPhotoUri: () => Promise<string | null>;
}

export interface PhotoCapture {
  takePhoto: (getPhotoUri: PhotoSource['getPhotoUri']) => void;
  pickPhoto: () => void;
  /** Continues with the draft's existing photo. Null when there is none. */
  keepPhoto: (() => void) | null;
  isBusy: boolean;
  error: CaptureError | null;
  setError: (error: CaptureError) => void;
}

/** Gets a photo, prepares it for the draft and continues to Questions. */
export function usePhotoCapture(): PhotoCapture {
  const router = useRouter();
  const services = useServices();
  const [error, setError] = useState<CaptureError | null>(null);
  const draftId = useStore(draftStore, (draft) => draft.id);
  const hasPhoto = useStore(draftStore, (draft) => draft.photo !== null);
  const openQuestions = (): void => router.navigate('/scan/new/questions');

  async function processPhoto(sourceUri: string): Promise<void> {
    try {
      if (await setDraftPhoto(services, draftId, sourceUri)) openQuestions();
    } catch (cause) {
      setError(cause instanceof FaceAtCenterError ? 'face_at_center' : 'processing');
    }
  }

  const capture = useAction(async ({ name, getPhotoUri }: PhotoSource) => {
    setError(null);
    try {
      const sourceUri = await getPhotoUri();
      if (sourceUri) await processPhoto(sourceUri);
    } catch {
      setError(name);
    }
  });

  return {
    takePhoto: (getPhotoUri) => capture.run({ name: 'camera', getPhotoUri }),
    pickPhoto: () => capture.run({ name: 'library', getPhotoUri: pickLibraryPhoto }),
    keepPhoto: hasPhoto && !capture.isRunning ? openQuestions : null,
    isBusy: capture.isRunning,
    error,
    setError,
  };
}
