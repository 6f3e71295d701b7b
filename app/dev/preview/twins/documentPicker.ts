export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const isErrorWithCode = (error: object) => 'code' in error;

export function pick() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve, reject) => {
    input.oncancel = () => reject({ code: errorCodes.OPERATION_CANCELED });
    input.onchange = () => {
      const file = input.files![0]!;
      resolve([{ name: file.name, size: file.size, uri: URL.createObjectURL(file) }]);
    };
    input.click();
  });
}
