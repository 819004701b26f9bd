import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { SkinTone } from '@/types/content';

const SKIN_TONES = [
  { value: 'light', label: 'Light', color: 'skinLight' },
  { value: 'medium', label: 'Medium', color: 'skinMedium' },
  { value: 'dark', label: 'Dark', color: 'skinDark' },
] as const;

interface SkinToneControlProps {
  value: SkinTone;
  onChange: (skinTone: SkinTone) => void;
}

export function SkinToneControl(props: SkinToneControlProps): ReactElement {
  const { colors } = useTheme();
  const segments = SKIN_TONES.map(({ value, label, color }) => ({
    value,
    label,
    leading: <View style={[styles.swatch, { backgroundColor: colors[color] }]} />,
  }));
  return <SegmentedControl label="Skin tone" segments={segments} {...props} />;
}

const styles = StyleSheet.create({ swatch: { width: 18, height: 18, borderRadius: RADII.full } });
