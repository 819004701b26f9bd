import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Divider } from './Divider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** The border's color. */
  accent?: 'teal' | 'brand';
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, accent, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, accent && styles[accent], style]}>{children}</View>;
}

interface TouchableCardProps extends CardProps {
  /** Defaults to the card's text. */
  label?: string;
  onPress: () => void;
}

export function TouchableCard({
  label,
  accent,
  style,
  ...props
}: TouchableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.card, accent && styles[accent], style]}
      {...props}
    />
  );
}

/** A card whose children are rows, with a divider between each pair. */
export function ListCard({ children }: Pick<CardProps, 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SIZES.blockGap,
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  teal: { borderWidth: 1.5, borderColor: colors.tealBorder },
  brand: { borderWidth: 1.5, borderColor: colors.brandBorder },
  list: { gap: 0, paddingVertical: 0 },
}));
