import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../navigation/navigation.hook';
import { useIsTabScreen } from '../navigation/tab-screen.hook';
import { SPACING } from '../theme/theme';
import { createStyles } from '../theme/theme.context';
import { AppText } from './app-text.component';
import { IconButton } from './icon-button.component';
import { Icon } from './icon.component';
import { Column, Row } from './stack.component';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Puts a green dot before the subtitle. */
  isLive?: boolean;
  /** Buttons, a chip or a badge at the end of the bar. */
  actions?: ReactNode;
  /** A larger title directly on the background. */
  isLarge?: boolean;
}

/** Has a back button on every screen that is not a tab. */
export function AppBar({
  title,
  subtitle,
  isLive,
  actions,
  isLarge,
}: AppBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTabScreen = useIsTabScreen();
  const { top } = useSafeAreaInsets();
  const titleVariant = isTabScreen ? 'barTitle' : 'subheading';
  return (
    <Row
      gap={SPACING.sm}
      style={[
        styles.bar,
        !isLarge && styles.raised,
        { paddingTop: top + SPACING.xs, minHeight: top + 60 },
      ]}
    >
      {!isTabScreen && (
        <IconButton
          icon="chevron-back"
          label={t('actions.back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <Column flex={1} gap={0}>
        <AppText
          role="heading"
          variant={isLarge ? 'heading' : titleVariant}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {title}
        </AppText>
        {subtitle ? (
          <Row gap={SPACING.xs}>
            {isLive && <Icon name="ellipse" color="success" size={8} />}
            <AppText
              variant="metadata"
              color="secondary"
              numberOfLines={2}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </Row>
        ) : null}
      </Column>
      <Row gap={0}>{actions}</Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  raised: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  subtitle: { flexShrink: 1 },
  back: { marginStart: -SPACING.gap, marginEnd: -SPACING.sm },
}));
