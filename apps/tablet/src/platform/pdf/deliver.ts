import { pdfFileName } from '@inclusive/core/print/file-name';
import { printoutHtml } from '@inclusive/core/print/html';
import { layOutAll } from '@inclusive/core/print/layout';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { mainActionAnchor, sweepExports } from '../files';
import { PDF_TYPE, type DeliverPdf } from './contract';

/** The layout has its own margins. */
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

export const deliverPdf: DeliverPdf = async (jobs) => {
  if (!(await isAvailableAsync())) throw new Error('Sharing is switched off on this device. Ask whoever manages it.');
  sweepExports();
  const printout = layOutAll(jobs);
  // Without `textZoom`, Android scales the type by the device's font size and the lines overflow.
  const { uri } = await printToFileAsync({
    html: printoutHtml(printout),
    ...printout.paper,
    margins: NO_MARGINS,
    textZoom: 100,
  });
  try {
    const file = new File(uri);
    file.rename(pdfFileName(...jobs));
    await shareAsync(file.uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf', anchor: mainActionAnchor() });
  } finally {
    // On Android the chosen app may read the file after the sheet has closed, so it waits for the next sweep.
    if (Platform.OS === 'ios') sweepExports();
  }
};
