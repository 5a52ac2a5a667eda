import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  getReadableColor,
  Icon,
  normalizeDigits,
  RADIUS,
  ROUTE_COLORS,
  Row,
  Sheet,
  SIZE,
  SPACING,
  TextField,
  Touchable,
} from '../../../shared';

const COLOR_NAMES = Object.keys(ROUTE_COLORS) as (keyof typeof ROUTE_COLORS)[];

interface ColorPickerProps {
  color: string;
  onChange(color: string): void;
}

function ColorChoices({ color, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const [text, setText] = useState(color.slice(1));
  const [isInvalid, setIsInvalid] = useState(false);

  function submitText(): void {
    const digits = normalizeDigits(text).replace('#', '').toUpperCase();
    if (/^[\dA-F]{6}$/.test(digits)) {
      onChange(`#${digits}`);
    } else {
      setIsInvalid(true);
    }
  }

  return (
    <>
      <Row role="radiogroup" gap={SPACING.sm} style={styles.choices}>
        {COLOR_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`color.names.${name}`)}
            aria-checked={ROUTE_COLORS[name] === color}
            onPress={() => onChange(ROUTE_COLORS[name])}
            style={[styles.choice, { backgroundColor: ROUTE_COLORS[name] }]}
          >
            {ROUTE_COLORS[name] === color && (
              <Icon
                name="checkmark"
                color={getReadableColor(color)}
                size={24}
              />
            )}
          </Touchable>
        ))}
      </Row>
      <TextField
        label={t('color.custom')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={7}
        errorText={isInvalid ? t('color.invalid') : undefined}
      />
      <Button label={t('common:actions.done')} onPress={submitText} />
    </>
  );
}

/** A swatch that opens a sheet of colors. */
export function ColorPicker({
  color,
  onChange,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation('route');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('color.title')}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </Touchable>
      <Sheet
        title={t('color.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ColorChoices
          color={color}
          onChange={chosenColor => {
            onChange(chosenColor);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.touch,
    height: SIZE.touch,
    marginStart: -SPACING.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: 24, height: 24, borderRadius: 7 },
  choices: { flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    flexBasis: '17%',
    height: SIZE.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
