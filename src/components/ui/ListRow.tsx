import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile icon={icon} /> : leading}
      <Column isFlexible>
        <Text variant="title" weight="bold">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textTertiary">
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="textTertiary" />)}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable aria-label={detail ? `${title}, ${detail}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 60, paddingVertical: 11 } });
