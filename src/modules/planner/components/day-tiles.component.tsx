import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  createStyles,
  RADIUS,
  Row,
  SIZE,
  Touchable,
  useFormatters,
} from '../../../shared';
import { useCurrentDay } from '../hooks/current-day.hook';
import type { Day } from '../utils/day.util';

const TILE_INSET = 2.5;

interface DayTilesProps {
  role: 'radio' | 'checkbox';
  days: Day[];
  selectedDays: Day[];
  /** Cannot be toggled. */
  fixedDay?: Day;
  onPress(day: Day): void;
}

/** A week as one row of weekday names over their dates. */
export function DayTiles({
  role,
  days,
  selectedDays,
  fixedDay,
  onPress,
}: DayTilesProps): ReactElement {
  const styles = useStyles();
  const format = useFormatters();
  const today = useCurrentDay();
  return (
    <Row gap={0} align="stretch" style={styles.row}>
      {days.map(day => {
        const isSelected = selectedDays.includes(day);
        const isAccented = isSelected || day === today;
        return (
          <Touchable
            key={day}
            role={role}
            aria-checked={isSelected}
            aria-label={format.formatDate(day)}
            disabled={day === fixedDay}
            onPress={() => onPress(day)}
            style={styles.target}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                color={isAccented ? 'primaryText' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {format.formatWeekday(day, 'short')}
              </AppText>
              <AppText
                variant="title"
                color={isAccented ? 'primaryText' : 'text'}
              >
                {format.toAgencyTime(day).date()}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The gap is inside the touch targets, which would be too narrow on a small phone otherwise.
  row: { marginHorizontal: -TILE_INSET },
  target: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: {
    minHeight: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
