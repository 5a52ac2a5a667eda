import type { FilePickerAdapter, PickedFile } from '../../src/platform';

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0] as File;
      resolve({
        name: file.name,
        uri: URL.createObjectURL(file),
        sizeBytes: file.size,
        appendTo: (formData, fieldName) => formData.append(fieldName, file),
      });
    };
    input.click();
  });
}

export const browserFilePicker: FilePickerAdapter = {
  pickImage: () => pickFile('image/*'),
  pickZipFile: () => pickFile('.zip'),
};
