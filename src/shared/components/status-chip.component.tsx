import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_COLORS, type Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/theme';
import { useTheme } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './stack.component';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({
  label,
  tone,
  icon,
}: StatusChipProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Row gap={SPACING.xs} style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} color={foreground} size={14} />}
      <AppText
        variant="chip"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 24, paddingHorizontal: 10, borderRadius: RADIUS.pill },
  // A single line is clipped to its box, which the dots under Arabic letters exceed.
  label: { paddingVertical: 2 },
});
