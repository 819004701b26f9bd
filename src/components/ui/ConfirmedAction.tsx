import { type ReactElement, type ReactNode, useState } from 'react';

import { useAction } from '@/hooks/useAction';

import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmedActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  errorMessage?: string;
  /** Renders the control that opens the confirmation. */
  children: (requestConfirmation: () => void) => ReactNode;
}

/** Runs `onConfirm` after the user confirms it in a sheet. */
export function ConfirmedAction({
  onConfirm,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmedActionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // The sheet also closes on failure, because it would cover the error toast.
  const action = useAction(() => onConfirm().finally(() => setIsOpen(false)), errorMessage);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <ConfirmSheet
          {...sheetProps}
          isBusy={action.isRunning}
          onConfirm={action.run}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
