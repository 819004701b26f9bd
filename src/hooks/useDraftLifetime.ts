import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { resetDraft } from '@/stores/draftStore';

import { useServices } from './useServices';

/** Discards the draft and its temporary photo when the calling component unmounts. */
export function useDraftLifetime(): void {
  const { fileStorage } = useServices();
  const { mutate: discardDraft } = useMutation({
    mutationFn: () => {
      resetDraft();
      return fileStorage.deleteTemporaryFiles();
    },
  });
  useEffect(() => () => discardDraft(), [discardDraft]);
}
