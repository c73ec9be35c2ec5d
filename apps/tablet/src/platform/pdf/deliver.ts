import { pdfFileName } from '@inclusive/core/print/file-name';
import { printoutHtml } from '@inclusive/core/print/html';
import { layOut } from '@inclusive/core/print/layout';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';
import { PDF_TYPE, type DeliverPdf } from './contract';

/** The layout has its own margins. */
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

function sweepExports(): void {
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

/** An iPad's share sheet points at something: here the main action, at the bottom right. */
function mainActionAnchor() {
  const { width, height } = Dimensions.get('window');
  return { x: width - 110, y: height - 90, width: 1, height: 1 };
}

export const deliverPdf: DeliverPdf = async (job) => {
  if (!(await isAvailableAsync())) throw new Error('Sharing is switched off on this device. Ask whoever manages it.');
  sweepExports();
  const printout = layOut(job);
  // Without `textZoom`, Android scales the type by the device's font size and the lines overflow.
  const { uri } = await printToFileAsync({
    html: printoutHtml(printout),
    ...printout.paper,
    margins: NO_MARGINS,
    textZoom: 100,
  });
  try {
    const file = new File(uri);
    file.rename(pdfFileName(job));
    await shareAsync(file.uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf', anchor: mainActionAnchor() });
  } finally {
    // On Android the chosen app may read the file after the sheet has closed, so it waits for the next sweep.
    if (Platform.OS === 'ios') sweepExports();
  }
};
