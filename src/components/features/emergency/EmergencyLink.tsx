import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import type { ReasonCode } from '@/types/triage';

import { EmergencySheet } from './EmergencySheet';

interface EmergencyLinkProps {
  label?: string;
  reasons?: ReasonCode[];
  appearance?: 'strip' | 'button';
}

/** Opens the Emergency sheet. */
export function EmergencyLink({
  label = 'Severe reaction? Get help now',
  reasons = [],
  appearance = 'strip',
}: EmergencyLinkProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {appearance === 'button' ? (
        <Button label={label} icon={Phone} variant="emergency" onPress={openSheet} />
      ) : (
        <Touchable aria-label={label} onPress={openSheet}>
          <Notice tone="emergency" icon={Phone} title={label} trailingIcon={ChevronRight} />
        </Touchable>
      )}
      {isOpen && <EmergencySheet reasons={reasons} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
