import type * as native from '.';

/** Time for the browser to start the download before the file's address is withdrawn. */
const DOWNLOAD_GRACE_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

/** False when the share sheet did not open, as when the tap that asked for it has grown too old. */
async function share(file: File): Promise<boolean> {
  const isTablet = matchMedia('(pointer: coarse)').matches;
  if (!isTablet || !navigator.canShare?.({ files: [file] })) return false;
  return navigator.share({ files: [file] }).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}

export async function handOver(file: File): Promise<void> {
  if (!(await share(file))) download(file);
}

export const saveJson: typeof native.saveJson = (name, json) =>
  handOver(new File([json], name, { type: 'application/json' }));
