import type { ReactElement } from 'react';

import {
  AppText,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Touchable,
  type IconName,
} from '../../../shared';

export interface TileAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function ActionTiles({
  actions,
}: {
  actions: TileAction[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={SPACING.sm} align="stretch">
      {actions.map(({ icon, label, isDestructive, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.tile}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'primaryText'} />
          <AppText variant="chip" color="secondary" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
