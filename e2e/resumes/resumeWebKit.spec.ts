import { expect, test } from '@playwright/test';
import { resumeDocument } from '../../src/documents/resume/resumeDocument';
import { english, textOf } from '../../src/documents/resume/testing/resumes';
import { RESUME_THEMES } from '../../src/domain/records/resume';
import { LOGO } from '../support/pageChecks';
import { PAGINATOR_URL } from '../support/paginator';
import { readPdf } from '../support/pdf';
import { hasWebKit, openInWebKit } from '../support/webkit';

test.skip(!hasWebKit(), 'Needs xvfb, python3-gi and gir1.2-webkit2-4.1');

// WebKitGTK's glyph positions are uneven enough for readers to see spaces inside words.
const lettersOf = text => text.match(/\w/g).sort().join('');

test('WebKit prints every theme with all its text', async ({}, info) => {
  const webkit = await openInWebKit(PAGINATOR_URL, { image: () => LOGO, moved() {} });
  try {
    for (const theme of RESUME_THEMES) {
      const sample = english({ theme, photoUri: 'photo', fitOnePage: true });
      const document = resumeDocument(...sample, 'en');
      const [{ html }] = await webkit.remote.printable({
        document,
        interfaceLanguage: 'en',
        pagesPerBatch: 50,
      });
      const pdf = await readPdf(await webkit.print(html, 'a4', info.outputPath(`${theme}.pdf`)));
      expect(pdf.pages).toHaveLength(1);
      expect(lettersOf(pdf.text)).toEqual(lettersOf(textOf(sample)));
    }
  } finally {
    await webkit.close();
  }
});
