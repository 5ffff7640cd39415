import { writeFile } from 'react-native-fs';
import RNPrint from 'react-native-print';
import { openShareSheet, sharingPath } from '../files/shareSheet';
import type { Paper } from '../../domain/paper';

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

async function keep(purpose: 'shared' | 'printed', { name, base64 }: PdfFile): Promise<string> {
  const path = await sharingPath(`pdf-${purpose}`, name);
  await writeFile(path, base64, 'base64');
  return path;
}

export async function sharePdf(file: PdfFile): Promise<void> {
  await openShareSheet(await keep('shared', file), 'application/pdf');
}

export async function openPrintDialog({ pdf }: PrintJob): Promise<void> {
  const file = await pdf();
  await RNPrint.print({ filePath: await keep('printed', file), jobName: file.name });
}
