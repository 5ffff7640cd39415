import './polyfills';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Remote } from '../../src/bridge/contracts/channel';
import type { FileReaderApp, FileReaderPage } from '../../src/bridge/contracts/fileReaderContract';
import { connect } from '../shared/connect';
import { readPdf } from './readPdf';
import { readResume } from './readResume';
import { readWordFile } from './readWordFile';

const app: Remote<FileReaderApp> = connect<FileReaderPage, FileReaderApp>({
  // Waiting for the app's answer after each page lets a press on Cancel through.
  read: ({ base64 }) => readPdf(fromBase64(base64), done => app.progress(done)),
  readResume: input => readResume(input, done => app.progress(done)),
  readWord: ({ base64, language }) => readWordFile(fromBase64(base64), language),
});
