import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { LengthUnit } from '@/domain/measurement';
import type { MeasurementEditor } from '@/hooks/useMeasurementEditor';

const UNIT_SEGMENTS: Segment<LengthUnit>[] = [
  { value: 'mm', label: 'mm' },
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'inches' },
];

export function ReferencePicker({ editor }: { editor: MeasurementEditor }): ReactElement {
  const { coins, reference, updateReference } = editor;
  return (
    <Card>
      <Text role="heading" variant="title">
        What is next to the mark?
      </Text>
      {coins.length > 0 && (
        <ChipGroup role="radiogroup" label="Coin">
          {[...coins, null].map((coin) => (
            <Chip
              key={coin?.name ?? 'other'}
              role="radio"
              label={coin?.name ?? 'Something else'}
              isSelected={coin === reference.coin}
              onPress={() => updateReference({ coin })}
            />
          ))}
        </ChipGroup>
      )}
      {reference.coin === null && (
        <>
          <TextField
            label="Width of the object"
            isInline
            inputMode="decimal"
            returnKeyType="done"
            maxLength={8}
            value={reference.widthText}
            onChangeText={(widthText) => updateReference({ widthText })}
          />
          <SegmentedControl
            label="Unit"
            segments={UNIT_SEGMENTS}
            value={reference.unit}
            onChange={(unit) => updateReference({ unit })}
          />
        </>
      )}
      <Text variant="caption" color="textTertiary">
        The size is an estimate. It is closest when the coin lies flat on the skin beside the mark.
      </Text>
    </Card>
  );
}
