import type { ReactElement, ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0} canWrap style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.leading}
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { padding: 3, borderRadius: 18, backgroundColor: colors.progressTrack },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.progressTrack,
  },
  selected: { borderColor: colors.teal, backgroundColor: colors.card, boxShadow: shadows.card },
}));
