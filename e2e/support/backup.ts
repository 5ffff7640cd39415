import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button, chooseFile, download, openTab } from './app';

const TIME = '2024-03-18T09:00:00.000Z';
const stamps = { updatedAt: TIME, deleted: false };

/** A rich-text tree with one paragraph for each line. */
export const paragraphs = (...lines) => ({
  type: 'doc',
  content: lines.map(text => ({
    type: 'paragraph',
    content: text ? [{ type: 'text', text }] : [],
  })),
});

/**
 * A backup with the required fields of each record filled in. An entry without `resumeId` belongs to
 * the first résumé, and an event without `applicationId` to the first application.
 */
export function backupOf(partial: Record<string, object[]> = {}) {
  const fill = (kind, defaults) =>
    (partial[kind] ?? []).map((record, index) => ({
      id: randomUUID(),
      ...defaults(index),
      ...record,
    }));
  const resumes = fill('resumes', index => ({
    title: `Résumé ${index + 1}`,
    targetPosition: '',
    theme: 'classic',
    paperSize: 'a4',
    personal: {},
    createdAt: TIME,
    ...stamps,
  }));
  const applications = fill('applications', index => ({
    company: `Company ${index + 1}`,
    role: 'Engineer',
    status: 'draft',
    createdAt: TIME,
    ...stamps,
  }));
  return {
    format: 'app-backup',
    version: 1,
    exportedAt: TIME,
    resumes,
    entries: fill('entries', index => ({
      resumeId: resumes[0]?.id,
      section: 'experience',
      order: index,
      title: `Entry ${index + 1}`,
    })),
    applications,
    statusEvents: fill('statusEvents', () => ({
      applicationId: applications[0]?.id,
      to: 'sent',
      at: TIME,
    })),
    letters: fill('letters', index => ({
      title: `Letter ${index + 1}`,
      body: paragraphs('Hello'),
      language: 'en',
      ...stamps,
    })),
    templates: fill('templates', index => ({
      name: `Template ${index + 1}`,
      category: 'Other',
      body: paragraphs('Dear {{name}},'),
      ...stamps,
    })),
  };
}

/** Chooses a backup, given as an object, text or bytes, in Settings. */
export async function chooseBackup(page, backup) {
  const buffer = Buffer.from(
    typeof backup === 'string' || Buffer.isBuffer(backup) ? backup : JSON.stringify(backup),
  );
  await openTab(page, 'Settings');
  await chooseFile(page, button(page, 'Import JSON backup'), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
}

export async function importBackup(page, backup, mode = 'Replace all') {
  await chooseBackup(page, backup);
  const refusal = page.getByText('Your data has not been changed.');
  for (const step of [button(page, mode), page.getByText('Backup imported:')]) {
    await step.or(refusal).waitFor();
    expect(await refusal.allTextContents()).toEqual([]);
    await step.click();
  }
}

/** Replaces the app's data with these partial records, and gives them back complete. Ends in Settings. */
export async function seed(page, partial) {
  const backup = backupOf(partial);
  await importBackup(page, backup);
  return backup;
}

/** The app's data, as its backup holds it. */
export async function exportedBackup(page) {
  await openTab(page, 'Settings');
  return JSON.parse((await download(page, button(page, 'Export JSON backup'))).bytes.toString());
}
