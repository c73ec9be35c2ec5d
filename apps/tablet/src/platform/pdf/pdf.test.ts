import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { exportPdf } from '.';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const print = jest.mocked(printToFileAsync);
const share = jest.mocked(shareAsync);
const folder = () => new Directory(Paths.cache, 'Print');
const leftBehind = () =>
  folder().exists
    ? folder()
        .list()
        .map((file) => decodeURIComponent(file.name))
    : [];

const job = (title = 'Ari’s fractions', region = 'GB') => ({
  doc: {
    title,
    notes: [],
    sections: [
      { heading: 'Steps', shape: 'cards' as const, items: [{ id: 'a', text: 'Cut <b> out.', picture: 'scissors' }] },
    ],
  },
  toolName: 'Step Cards',
  date: new Date(2027, 0, 6),
  childName: 'Ari',
  region,
});

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  share.mockReset().mockResolvedValue();
  print.mockReset().mockImplementation(async () => {
    folder().create({ idempotent: true });
    const file = new File(folder(), '0a1b.pdf');
    file.create();
    return { uri: file.uri, numberOfPages: 1 };
  });
});

it('prints a self-contained page and shares it as one PDF, named without the child', async () => {
  let inCache: string[] = [];
  share.mockImplementation(async () => void (inCache = leftBehind()));
  await exportPdf(job());
  const { html, ...options } = print.mock.calls[0]![0]!;
  expect(options).toEqual({
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  expect(html).toMatch(/data:font.*>Ari<.*Cut &#60;b&#62; out\./s);
  const [uri, how] = share.mock.calls[0]!;
  expect(decodeURIComponent(uri)).toMatch(/\/Step Cards - fractions - 2027-01-06\.pdf$/);
  expect(how).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf', anchor: { width: 1, height: 1 } });
  expect(inCache).toEqual(['Step Cards - fractions - 2027-01-06.pdf']);
});

it('uses Letter in the United States', async () => {
  await exportPdf(job('Fractions', 'US'));
  expect(print).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
});

it('leaves nothing in the cache on iOS, and only the latest file on Android', async () => {
  await exportPdf(job('One'));
  await exportPdf(job('Two'));
  expect(leftBehind()).toEqual(Platform.OS === 'ios' ? [] : ['Step Cards - Two - 2027-01-06.pdf']);
});

it('takes exports in turn, and makes one file of a double tap', async () => {
  const printedByEachShare: number[] = [];
  share.mockImplementation(async () => void printedByEachShare.push(print.mock.calls.length));
  await Promise.all([exportPdf(job('One')), exportPdf(job('One')), exportPdf(job('Two'))]);
  expect(printedByEachShare).toEqual([1, 2]);
});

it('reports a failure, and works the next time', async () => {
  print.mockRejectedValueOnce(new Error('No space left'));
  await expect(exportPdf(job())).rejects.toThrow('No space left');
  await exportPdf(job());
  expect(share).toHaveBeenCalledTimes(1);
});

it('makes no file where sharing is switched off', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await expect(exportPdf(job())).rejects.toThrow(/Sharing is switched off/);
  expect(print).not.toHaveBeenCalled();
});
