import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../../../core';
import type { PickedFile } from '../../../platform';
import {
  Avatar,
  Button,
  IconButton,
  IconCircle,
  Row,
  useShowError,
} from '../../../shared';
import type { Driver } from '../fleet.interface';

const PHOTO_SIZE = 72;

/** Undefined keeps the current photo, and null removes it. */
export type PhotoChange = PickedFile | null | undefined;

interface PhotoFieldProps {
  driver: Driver | undefined;
  value: PhotoChange;
  onChange(value: PhotoChange): void;
}

export function PhotoField({
  driver,
  value,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('fleet');
  const { filePicker } = useServices().adapters;
  const showError = useShowError();
  const photoUrl = value === undefined ? driver?.photoUrl : null;
  const hasPhoto = Boolean(value ?? photoUrl);

  function pickPhoto(): void {
    filePicker.pickImage().then(file => file && onChange(file), showError);
  }

  const currentImage = driver ? (
    <Avatar user={{ name: driver.name, photoUrl }} size={PHOTO_SIZE} />
  ) : (
    <IconCircle icon="person-outline" size={PHOTO_SIZE} />
  );
  return (
    <Row>
      {value ? (
        <Image aria-hidden source={{ uri: value.uri }} style={styles.photo} />
      ) : (
        currentImage
      )}
      <Button
        variant="outline"
        icon="camera-outline"
        label={t(hasPhoto ? 'photo.change' : 'photo.add')}
        onPress={pickPhoto}
        style={styles.button}
      />
      {hasPhoto && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('photo.remove')}
          onPress={() => onChange(driver?.photoUrl ? null : undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: PHOTO_SIZE },
  button: { flex: 1 },
});
