import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRouter } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { PinnedView } from '@/components/ui/PinnedView';
import { RichText } from '@/components/ui/RichText';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADII, SIZES } from '@/constants/layout';
import { ALLERGIC_EMERGENCY_STEPS, GENERAL_EMERGENCY_STEPS } from '@/content/emergencySteps';
import { GENERAL_EMERGENCY_ADVICE, REASON_TEXT } from '@/content/triageText';
import { getEmergencyReasons, hasAllergicSign } from '@/domain/triage';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useSetting } from '@/hooks/useSetting';
import type { ReasonCode } from '@/types/triage';

import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencySteps } from './EmergencySteps';

interface EmergencySheetProps {
  /** Empty when the sheet is opened without a scan. */
  reasons: ReasonCode[];
  onDismiss: () => void;
}

export function EmergencySheet({ reasons, onDismiss }: EmergencySheetProps): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const paddingBottom = useBottomPadding();
  const emergencyNumber = useSetting('emergencyNumber');
  const emergencyReasons = getEmergencyReasons(reasons);
  const explanation =
    emergencyReasons.map((reason) => REASON_TEXT[reason]).join(' ') || GENERAL_EMERGENCY_ADVICE;

  return (
    <SheetFrame title="Emergency" isFullHeight onClose={onDismiss}>
      <PinnedView style={styles.header}>
        <Column gap={6} isFlexible>
          <Row gap={6}>
            <Icon icon={Siren} size={18} color="emergency" />
            <Text variant="label" color="emergency">
              Emergency
            </Text>
          </Row>
          <Text role="heading" variant="heading">
            Call {emergencyNumber} now
          </Text>
        </Column>
        <Button label="Dismiss" variant="secondary" onPress={onDismiss} />
      </PinnedView>

      <BottomSheetScrollView tabIndex={0}>
        <Column style={styles.explanation}>
          <RichText variant="lead">{`${explanation} Don’t wait for a scan.`}</RichText>
        </Column>
        {emergencyReasons.length === 0 ? (
          <>
            <EmergencySteps
              title="For a serious allergic reaction"
              steps={ALLERGIC_EMERGENCY_STEPS}
            />
            <EmergencySteps title="For any other emergency" steps={GENERAL_EMERGENCY_STEPS} />
          </>
        ) : (
          <EmergencySteps
            title="While you wait"
            steps={hasAllergicSign(reasons) ? ALLERGIC_EMERGENCY_STEPS : GENERAL_EMERGENCY_STEPS}
          />
        )}
      </BottomSheetScrollView>

      <PinnedView style={[styles.footer, { paddingBottom }]}>
        <EmergencyCallButton />
        <TextButton
          label="Change country"
          icon={Globe}
          onPress={() => router.navigate('/settings/region')}
        />
      </PinnedView>
    </SheetFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SIZES.blockGap,
    paddingTop: 24,
    paddingBottom: 8,
    paddingLeft: 20,
    paddingRight: SIZES.gutter,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.emergencyTint,
  },
  explanation: {
    paddingHorizontal: 20,
    paddingBottom: 14,
    borderBottomWidth: 1,
    borderColor: colors.emergencyBorder,
    backgroundColor: colors.emergencyTint,
  },
  footer: {
    paddingTop: 10,
    paddingHorizontal: SIZES.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
