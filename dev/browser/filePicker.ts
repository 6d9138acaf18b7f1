type FileInputOptions = Partial<Pick<HTMLInputElement, 'multiple' | 'webkitdirectory'>>;

/** Resolves to an empty array on cancellation. */
export async function pickFiles(options: FileInputOptions = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
