import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type { FilePickerAdapter, PickedFile } from '../adapters.interface';

const MAX_IMAGE_SIDE_PX = 1024;

function buildPickedFile(
  part: { uri: string; name: string; type: string },
  sizeBytes: number | null,
): PickedFile {
  return {
    name: part.name,
    uri: part.uri,
    sizeBytes,
    // React Native's FormData streams the file at `uri`; the DOM typings know only Blob.
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, part as unknown as Blob),
  };
}

export const filePicker: FilePickerAdapter = {
  async pickImage() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_SIDE_PX,
      maxHeight: MAX_IMAGE_SIDE_PX,
      quality: 0.8,
      // Converts HEIC photos to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`,
      );
    }
    const {
      uri,
      fileName = 'photo.jpg',
      type = 'image/jpeg',
      fileSize,
    } = assets?.[0] ?? {};
    return uri
      ? buildPickedFile({ uri, name: fileName, type }, fileSize ?? null)
      : null;
  },
  async pickZipFile() {
    try {
      const [{ uri, name, size }] = await pick({ type: [types.zip] });
      return buildPickedFile(
        { uri, name: name ?? 'feed.zip', type: 'application/zip' },
        size,
      );
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
