import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Search } from '../hooks/search.hook';
import { useIsTabScreen } from '../navigation/tab-screen.hook';
import { SPACING } from '../theme/theme';
import { createStyles, useTheme } from '../theme/theme.context';
import { AppBar, type AppBarProps } from './app-bar.component';
import { SearchButton, SearchField } from './search-field.component';
import { SyncBanner } from './sync-banner.component';

// The focused field must clear the footer, which rides on the keyboard.
const FOOTER_CLEARANCE = 104;

interface ScreenProps extends AppBarProps {
  /** A `ScrollContent`, a `PagedList`, or a view that fills the screen. */
  children: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** Adds a search button to the bar, and pins the field under it while the search is open. */
  search?: Search;
  searchPlaceholder?: string;
}

/** The frame of a signed-in screen: app bar, sync banner, safe areas and keyboard avoidance. */
export function Screen({
  children,
  footer,
  search,
  searchPlaceholder,
  actions,
  ...appBarProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <AppBar
        {...appBarProps}
        actions={
          <>
            {search && <SearchButton search={search} />}
            {actions}
          </>
        }
      />
      <SyncBanner style={styles.pinned} />
      {search?.isOpen && (
        <View style={styles.pinned}>
          <SearchField
            autoFocus
            placeholder={searchPlaceholder}
            onSearch={search.setText}
          />
        </View>
      )}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.gap }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The pull-to-refresh control of a scrolling view. It spins only for the user's own pull. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling column with the standard gutter and gap. */
export function ScrollContent({
  children,
  onRefresh,
}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useStyles().content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinned: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, padding: SPACING.gutter },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
