import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Layout';
import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/theme';
import { getStatusAdvice, REASON_TEXT, STATUS_TEXT } from '@/content/triageText';
import type { ChainStatus } from '@/domain/scanChain';
import { getUrgency } from '@/domain/triage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSetting } from '@/hooks/useSetting';
import type { ReasonCode } from '@/types/triage';

import { STATUS_APPEARANCE } from './statusAppearance';
import { EmergencyLink } from '../emergency/EmergencyLink';

interface TriageBannerProps {
  status: ChainStatus;
  reasons: ReasonCode[];
  /** Returns a line that says where a reason comes from. */
  getReasonCaption?: (reason: ReasonCode) => string | undefined;
  /** Shown above the reasons. */
  children?: ReactNode;
}

export function TriageBanner({
  status,
  reasons,
  getReasonCaption,
  children,
}: TriageBannerProps): ReactElement {
  const emergencyNumber = useSetting('emergencyNumber');
  const { tone, icon } = STATUS_APPEARANCE[status];
  const { title } = STATUS_TEXT[status];
  useAnnouncement(useIsFocused() ? title : null);

  return (
    <Banner tone={tone} icon={icon} title={title}>
      {children}
      {reasons.map((reason) => (
        <Reason key={reason} reason={reason} caption={getReasonCaption?.(reason)} />
      ))}
      {reasons.length > 0 && <Divider color={TONES[tone].border} />}
      {getStatusAdvice(status, emergencyNumber).map((advice) => (
        <RichText key={advice}>{advice}</RichText>
      ))}
      {status === 'emergency' && (
        <EmergencyLink label="Get help now" appearance="button" reasons={reasons} />
      )}
    </Banner>
  );
}

/** Amber or red advice only. Without an analyzed photo, green would be false reassurance. */
export function WarningBanner({ reasons }: { reasons: ReasonCode[] }): ReactElement | null {
  if (reasons.length === 0) return null;
  return <TriageBanner status={getUrgency(reasons)} reasons={reasons} />;
}

function Reason({ reason, caption }: { reason: ReasonCode; caption?: string }): ReactElement {
  return (
    <Column>
      <RichText>{REASON_TEXT[reason]}</RichText>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}
