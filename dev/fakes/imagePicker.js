function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readDataUrl(file) {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(file);
  });
}

/** A data URL holds the picture itself, so a queued upload survives a reload. */
export const imagePicker = {
  async pickImage() {
    const file = await chooseFile();
    return (
      file && {
        uri: await readDataUrl(file),
        type: file.type,
        fileName: file.name,
        fileSize: file.size,
      }
    );
  },
  async toUploadPart({ uri, fileName, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], fileName, { type });
  },
  async deleteImage() {},
};
