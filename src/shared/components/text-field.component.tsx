import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SIZE, SPACING } from '../theme/theme';
import { createStyles, useTheme } from '../theme/theme.context';
import { AppText, MAX_FONT_SCALE } from './app-text.component';
import { IconButton } from './icon-button.component';
import { Icon, type IconName } from './icon.component';
import { SheetContext } from './sheet.component';
import { Column } from './stack.component';

// Android reads `direction`, and iOS `writingDirection`.
const LEFT_TO_RIGHT = { direction: 'ltr', writingDirection: 'ltr' } as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** The label is read by screen readers only. */
  isLabelHidden?: boolean;
  /** Keeps a value without letters, such as a pair of numbers, in its typed order in Arabic. */
  isLeftToRight?: boolean;
  icon?: IconName;
  hint?: string;
  errorText?: string;
  trailing?: ReactNode;
  /** Minimum height of a `multiline` field. */
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  isLeftToRight,
  icon,
  hint,
  errorText,
  trailing,
  minHeight,
  style,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const Input = (
    useContext(SheetContext) ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Column gap={6} style={style}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(errorText) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Input
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.focus}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isLeftToRight && LEFT_TO_RIGHT,
            { minHeight },
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="muted"
            label={t(`actions.${isRevealed ? 'hide' : 'show'}Password`)}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailing}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {errorText ? (
        <FieldError text={errorText} />
      ) : hint ? (
        <AppText variant="metadata" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export function FieldError({ text }: { text: string }): ReactElement {
  return (
    <AppText role="alert" variant="metadata" weight="medium" color="danger">
      {text}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, isRtl, shadows, text }) => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.focus, boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    fontFamily: text.input.fontFamily,
    fontSize: text.input.fontSize,
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: isRtl ? 'right' : 'left',
  },
  multiline: {
    maxHeight: 180,
    paddingVertical: SPACING.gap,
    textAlignVertical: 'top',
  },
  trailing: { marginEnd: -SPACING.gap },
}));
