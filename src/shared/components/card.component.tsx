import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, styles.padded, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListGroup({ children, style }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Moves a list's rows when one arrives or leaves. Reanimated skips it under reduced motion. */
export const ROW_TRANSITION = LinearTransition.duration(180);

interface GroupedRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListGroup` look-alike, for virtualized lists. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        !isFirst && styles.joinedAbove,
        !isLast && styles.joinedBelow,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.gutter, gap: SPACING.gap },
  divider: { height: 1, backgroundColor: colors.border },
  joinedAbove: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
