import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, createStyles, RADIUS } from '../../../shared';

interface StopNumberProps {
  number: number;
  isMarker?: boolean;
  hasError?: boolean;
}

export function StopNumber({
  number,
  isMarker,
  hasError,
}: StopNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        isMarker && styles.marker,
        hasError && styles.invalid,
      ]}
    >
      <AppText
        variant={isMarker ? 'caption' : 'label'}
        weight="bold"
        color="onNavy"
        maxFontSizeMultiplier={1.1}
      >
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.navy,
  },
  marker: { width: 26, height: 26, borderWidth: 2, borderColor: colors.white },
  invalid: { backgroundColor: colors.dangerSolid },
}));
