import './polyfills';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Remote } from '../../src/bridge/contracts/channel';
import type { PdfReaderApp, PdfReaderPage } from '../../src/bridge/contracts/pdfReaderContract';
import { connect } from '../shared/connect';
import { readPdf } from './readPdf';

const app: Remote<PdfReaderApp> = connect<PdfReaderPage, PdfReaderApp>({
  // Waiting for the app's answer after each page lets a press on Cancel through.
  read: ({ base64 }) => readPdf(fromBase64(base64), done => app.progress(done)),
});
