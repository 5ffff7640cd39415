import { CachesDirectoryPath, mkdir, unlink, writeFile } from 'react-native-fs';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import type { Paper } from '../domain/paper';

export interface PdfFile {
  /** From `fileName`. */
  name: string;
  base64: string;
}

/** A phone prints the finished PDF and a browser the pages themselves; each asks for the one that it needs. */
export interface PrintJob {
  title: string;
  paper: Paper;
  pdf: () => Promise<PdfFile>;
  html: () => Promise<string>;
}

/** The share sheet and Android's print service read a file late, so it is removed only when the next one is written. */
async function keep(purpose: 'shared' | 'printed', { name, base64 }: PdfFile): Promise<string> {
  const folder = `${CachesDirectoryPath}/pdf-${purpose}`;
  await unlink(folder).catch(() => undefined);
  await mkdir(folder);
  await writeFile(`${folder}/${name}`, base64, 'base64');
  return `${folder}/${name}`;
}

export async function sharePdf(file: PdfFile): Promise<void> {
  const url = encodeURI(`file://${await keep('shared', file)}`);
  await Share.open({ url, type: 'application/pdf', failOnCancel: false });
}

export async function openPrintDialog({ pdf }: PrintJob): Promise<void> {
  const file = await pdf();
  await RNPrint.print({ filePath: await keep('printed', file), jobName: file.name });
}
