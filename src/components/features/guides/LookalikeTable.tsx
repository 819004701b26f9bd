import { useRouter } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { Card } from '@/components/ui/Card';
import { Frame } from '@/components/ui/Frame';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COLUMN_FONT_SCALE } from '@/constants/typography';
import { ARTICLES } from '@/content/articles';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { CulpritCode } from '@/types/api';
import type { SkinTone } from '@/types/content';

import { CulpritImage } from '../culprits/CulpritImage';

const ROWS = [
  { name: 'pattern', label: 'Pattern' },
  { name: 'location', label: 'Location' },
  { name: 'timing', label: 'Timing' },
  { name: 'itch', label: 'Itch' },
] as const;

interface LookalikeTableProps {
  codes: readonly CulpritCode[];
  skinTone: SkinTone;
}

export function LookalikeTable({ codes, skinTone }: LookalikeTableProps): ReactElement {
  const styles = useStyles();
  const router = useRouter();
  const textVariant = useIsCompactLayout() ? 'caption' : 'body';
  const articles = codes.map((code) => ARTICLES[code]);

  return (
    <Card accent="teal" style={styles.table}>
      <Row gap={0} align="stretch">
        {articles.map(({ code, title }) => (
          <Touchable
            key={code}
            aria-label={`${title}: first aid`}
            onPress={() => router.navigate(`/first-aid/${code}`)}
            style={styles.columnHeader}
          >
            <CulpritImage culpritCode={code} size={48} />
            <Text
              variant={textVariant}
              maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
              weight="extrabold"
              isCentered
            >
              {title}
            </Text>
            <Frame>
              <SkinMarkIllustration mark={code} skinTone={skinTone} />
            </Frame>
          </Touchable>
        ))}
      </Row>
      {ROWS.map(({ name, label }) => (
        <Fragment key={name}>
          <Text role="heading" variant="label" color="teal" isCentered style={styles.rowHeader}>
            {label}
          </Text>
          <Row gap={0} align="stretch">
            {articles.map(({ code, title, lookalikeRows }, index) => (
              <Column
                key={code}
                accessible
                role="group"
                aria-label={`${title}: ${lookalikeRows[name]}`}
                justify="center"
                isFlexible
                style={[styles.cell, index > 0 && styles.dividedCell]}
              >
                <Text
                  variant={textVariant}
                  maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                  isCentered
                >
                  {lookalikeRows[name]}
                </Text>
              </Column>
            ))}
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  columnHeader: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 10,
  },
  rowHeader: { paddingVertical: 4, backgroundColor: colors.tealTint },
  cell: { paddingHorizontal: 6, paddingVertical: 9 },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.divider },
}));
