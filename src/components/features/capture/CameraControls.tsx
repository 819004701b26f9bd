import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Frame';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBottomPadding } from '@/hooks/useBottomPadding';

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  isTorchOn: boolean;
  onPickPhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
}

export function CameraControls({
  isReady,
  isBusy,
  isTorchOn,
  onPickPhoto,
  onTakePhoto,
  onToggleTorch,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <Row justify="space-evenly" style={{ paddingBottom }}>
      <SideControl label="Library" icon={ImageIcon} disabled={isBusy} onPress={onPickPhoto} />
      <Touchable
        aria-label="Take photo"
        disabled={!isReady || isBusy}
        onPress={onTakePhoto}
        style={[styles.shutter, !isReady && styles.unavailable]}
      >
        <Column justify="center" isFlexible>
          <GradientFill gradient="shutter" borderRadius={RADII.full} />
          {isBusy && <Spinner color="photoBackground" />}
        </Column>
      </Touchable>
      <SideControl
        role="switch"
        aria-checked={isTorchOn}
        label="Light"
        icon={Zap}
        onPress={onToggleTorch}
      />
    </Row>
  );
}

interface SideControlProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
}

function SideControl({ label, icon, ...props }: SideControlProps): ReactElement {
  const isOn = props['aria-checked'] === true;
  return (
    <Touchable aria-label={label} {...props}>
      <Column gap={6} align="center">
        <Badge size={52} color={isOn ? 'onPhoto' : 'photoControl'}>
          <Icon icon={icon} size={23} color={isOn ? 'photoBackground' : 'onPhoto'} />
        </Badge>
        <Text variant="caption" weight="semibold" color="onPhoto" isCentered>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shutter: {
    width: 80,
    height: 80,
    padding: 4,
    borderRadius: RADII.full,
    borderWidth: 4,
    borderColor: colors.onPhoto,
  },
  unavailable: { opacity: 0.5 },
}));
