import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { RichText } from './RichText';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  children: string;
}

/** A list item with an icon as its bullet. */
export function BulletItem({
  icon,
  iconColor = 'teal',
  children,
}: IconTextProps & { iconColor?: ColorName }): ReactElement {
  return (
    <Row gap={10} align="flex-start">
      <Icon icon={icon} color={iconColor} />
      <RichText color="text">{children}</RichText>
    </Row>
  );
}

interface BulletListProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  items: readonly string[];
}

/** Renders one sibling per item, so the parent's gap separates them. */
export function BulletList({ items, ...bulletProps }: BulletListProps): ReactElement[] {
  return items.map((item) => (
    <BulletItem key={item} {...bulletProps}>
      {item}
    </BulletItem>
  ));
}

/** A line of small print. */
export function Footnote({ icon, children }: IconTextProps): ReactElement {
  return (
    <Row gap={7} align="flex-start" justify="center">
      <Icon icon={icon} size={17} color="textTertiary" strokeWidth={2} />
      <Text variant="caption" color="textTertiary">
        {children}
      </Text>
    </Row>
  );
}
