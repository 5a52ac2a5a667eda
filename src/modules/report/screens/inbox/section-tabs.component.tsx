import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  CountBadge,
  createStyles,
  Row,
  SIZE,
  SPACING,
  Touchable,
} from '../../../../shared';
import type { InboxSection } from '../../report.interface';

const SECTIONS: InboxSection[] = ['reports', 'threads', 'broadcasts'];

interface SectionTabsProps {
  value: InboxSection;
  counts: Partial<Record<InboxSection, number>>;
  onChange(section: InboxSection): void;
}

export function SectionTabs({
  value,
  counts,
  onChange,
}: SectionTabsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('report');
  return (
    <Row role="radiogroup" gap={0} align="stretch" style={styles.bar}>
      {SECTIONS.map(section => (
        <Touchable
          key={section}
          role="radio"
          aria-checked={section === value}
          onPress={() => onChange(section)}
          style={[styles.tab, section === value && styles.selected]}
        >
          <AppText
            variant="title"
            color={section === value ? 'primaryText' : 'secondary'}
            numberOfLines={1}
            style={styles.label}
          >
            {t(`inbox.sections.${section}`)}
          </AppText>
          <CountBadge count={counts[section] ?? 0} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
