import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { MAX_COLUMN_FONT_SCALE } from '@/constants/typography';
import { formatDayAndMonth } from '@/content/dateText';
import type { Milestone } from '@/domain/tickTrack';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const MARKER_SIZE = 36;

/** A milestone without a caption shows its date. */
const STATUS_DISPLAY: Record<Milestone['status'], { caption?: string; numberColor: ColorName }> = {
  upcoming: { numberColor: 'text' },
  due: { caption: 'Due', numberColor: 'onTeal' },
  checked: { caption: 'Checked', numberColor: 'teal' },
  missed: { caption: 'Passed', numberColor: 'textTertiary' },
};

export function MilestoneRow({ milestones }: { milestones: Milestone[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0} align="flex-start">
      {milestones.map(({ day, date, status }, index) => {
        const { caption = formatDayAndMonth(date), numberColor } = STATUS_DISPLAY[status];
        return (
          <Column
            key={day}
            accessible
            role="img"
            aria-label={`Day ${day} check-in: ${caption}`}
            gap={4}
            align="center"
            isFlexible
          >
            {index > 0 && (
              <View style={[styles.line, status !== 'upcoming' && styles.reachedLine]} />
            )}
            <View style={[styles.marker, styles[status]]}>
              <Text variant="title" color={numberColor} allowFontScaling={false}>
                {day}
              </Text>
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              color={status === 'due' ? 'teal' : 'textTertiary'}
              isCentered
            >
              {caption}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Spans from the previous marker's edge to this marker's edge.
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 2,
    left: '-50%',
    right: '50%',
    height: 4,
    marginHorizontal: MARKER_SIZE / 2,
    backgroundColor: colors.progressTrack,
  },
  reachedLine: { backgroundColor: colors.teal },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 2,
  },
  upcoming: { borderColor: colors.bodyRegion },
  missed: { borderColor: colors.tealBorder },
  checked: { borderColor: colors.teal, backgroundColor: colors.tealTint },
  due: { borderColor: colors.teal, backgroundColor: colors.teal },
}));
