export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}
