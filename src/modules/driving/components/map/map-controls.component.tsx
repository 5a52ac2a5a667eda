import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { settingsActions, useAppSelector, useServices } from '../../../../core';
import {
  createStyles,
  IconButton,
  SIZE,
  SPACING,
  useAppNavigation,
} from '../../../../shared';
import type { CameraMode } from '../../driving.interface';

const BUTTON_PITCH = SIZE.tripTouch + SPACING.sm;
/** The height of one row of buttons. */
export const MIN_CONTROLS_HEIGHT = BUTTON_PITCH + SPACING.sm;
const MIN_HEIGHT_WITH_CHIP = MIN_CONTROLS_HEIGHT + 32;

interface MapControlsProps {
  /** The height of the uncovered part of the map. */
  height: number;
  cameraMode: CameraMode;
  onCameraModeChange(mode: CameraMode): void;
  chip: ReactNode;
}

/** The buttons over the map. They take at most two columns, which leaves the bus uncovered. */
export function MapControls({
  height,
  cameraMode,
  onCameraModeChange,
  chip,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation(['driving', 'common']);
  const styles = useStyles();
  const { adapters, store } = useServices();
  const navigation = useAppNavigation();
  const isVoiceEnabled = useAppSelector(state => state.settings.isVoiceEnabled);
  const isFollowing = cameraMode === 'follow';
  const rowCount = Math.floor((height - SPACING.sm) / BUTTON_PITCH);
  const buttonProps = {
    variant: 'floating',
    size: SIZE.tripTouch,
    style: styles.button,
  } as const;

  const voiceButton = (
    <IconButton
      {...buttonProps}
      icon={isVoiceEnabled ? 'volume-high' : 'volume-mute'}
      label={t(isVoiceEnabled ? 'map.mute' : 'map.unmute')}
      onPress={() => {
        store.dispatch(settingsActions.setVoiceEnabled(!isVoiceEnabled));
        adapters.speech.stop();
      }}
    />
  );
  const cameraButton = (
    <IconButton
      {...buttonProps}
      icon={isFollowing ? 'map-outline' : 'locate'}
      color={isFollowing ? 'text' : 'primary'}
      label={t(isFollowing ? 'map.overview' : 'map.recenter')}
      onPress={() => onCameraModeChange(isFollowing ? 'overview' : 'follow')}
    />
  );

  return (
    <View style={styles.controls}>
      <View style={styles.leading}>
        <IconButton
          {...buttonProps}
          icon="chevron-back"
          label={t('common:actions.back')}
          onPress={navigation.goBack}
        />
        {height >= MIN_HEIGHT_WITH_CHIP && chip}
      </View>
      {rowCount < 3 && (
        // A map one row high is too small for an overview, so it only offers the way back.
        <View style={styles.column}>
          {rowCount === 2 || isFollowing ? voiceButton : cameraButton}
        </View>
      )}
      <View style={styles.column}>
        {rowCount >= 3 && voiceButton}
        {rowCount >= 2 && cameraButton}
        <IconButton
          {...buttonProps}
          icon="warning"
          color="danger"
          label={t('map.report')}
          onPress={() => navigation.navigate('NewReport')}
        />
      </View>
    </View>
  );
}

// `box-none` lets the map under these containers receive gestures.
const useStyles = createStyles(({ colors }) => ({
  controls: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  leading: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { alignSelf: 'flex-end', gap: SPACING.sm, pointerEvents: 'box-none' },
  button: { borderWidth: 1, borderColor: colors.border },
}));
