import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { TickRemovalIllustration } from '@/components/illustrations/TickRemovalIllustration';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Frame } from '@/components/ui/Frame';
import { BulletItem, BulletList } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/layout';
import { getTickRemovalGuide } from '@/content/tickGuidance';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSetting } from '@/hooks/useSetting';

import { SourceCredit } from '../guides/SourceCredit';

export function TickRemovalSection(): ReactElement {
  const styles = useStyles();
  const imageSize = useIsCompactLayout() ? 72 : 96;
  const { steps, warnings, sources } = getTickRemovalGuide(useSetting('region'));
  const [firstWarning, ...otherWarnings] = warnings;

  return (
    <Section label="Found a tick?" title="Remove it in **three steps**">
      <Card>
        {firstWarning !== undefined && (
          <View style={styles.firstWarning}>
            <BulletItem icon={Info}>{firstWarning}</BulletItem>
          </View>
        )}
        {steps.map(({ drawing, title, detail }, index) => (
          <Fragment key={drawing}>
            <Row accessible>
              <Frame size={imageSize}>
                <TickRemovalIllustration drawing={drawing} size={imageSize} />
              </Frame>
              <Column gap={2} isFlexible>
                <Text variant="label" color="teal">
                  Step {index + 1}
                </Text>
                <Text variant="title">{title}</Text>
                <Text color="textSecondary">{detail}</Text>
              </Column>
            </Row>
            <Divider />
          </Fragment>
        ))}
        <BulletList icon={X} iconColor="text" items={otherWarnings} />
        <SourceCredit sources={sources} />
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  firstWarning: { padding: 12, borderRadius: RADII.inset, backgroundColor: colors.inset },
}));
