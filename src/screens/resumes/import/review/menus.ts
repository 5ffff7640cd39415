import { compact } from 'es-toolkit/array';
import type { RowProps } from '../../../../components/controls/Row';
import { choose, showMenu, type Choice } from '../../../../components/overlays/prompts';
import { plainText, type RichText } from '../../../../domain/richText/richText';
import {
  drop,
  isListing,
  join,
  moveTo,
  namesIn,
  neighbourOf,
  shift,
  split,
  splitNames,
} from '../../../../importers/resume/review/entryOperations';
import { fieldText, filledFields } from '../../../../importers/resume/review/fieldText';
import { linesIn } from '../../../../importers/resume/review/lines';
import type { Spot } from '../../../../importers/resume/review/placing';
import { entryAt, type Item } from '../../../../importers/resume/review/review';
import { entryName, excerpt, labelOf } from './names';
import { MOST_CHOICES, moveText, sectionChoices, type Context } from './targets';

export const linesAsChoices = <Value>(
  text: RichText | undefined,
  valueAt: (index: number) => Value,
) =>
  linesIn(text)
    .map((line, index): Choice<Value> => ({
      value: valueAt(index),
      label: excerpt(plainText(line)),
    }))
    .filter(({ label }) => label)
    .slice(0, MOST_CHOICES);

export async function moveEntries({ review, onChange, t }: Context, keys: number[], title: string) {
  const from = entryAt(review, keys[0])?.section;
  const section = await choose(
    title,
    sectionChoices(review, t).filter(({ value }) => value !== from),
  );
  if (section) onChange(moveTo(review, keys, section));
}

export async function movePart(context: Context, parts: Choice<Spot>[]) {
  const spot =
    parts.length === 1 ? parts[0]?.value : await choose(context.t('review.whichPart'), parts);
  if (spot) await moveText(context, spot);
}

function partsOf({ review, t }: Context, { key, entry }: Item): Choice<Spot>[] {
  const fields = filledFields(entry).filter(({ kind }) => kind !== 'toggle');
  return [
    ...fields.map(field => ({
      value: { key, field: field.name },
      label: excerpt(fieldText(entry, field, review.resume.language)),
      detail: labelOf(field, t),
    })),
    ...linesAsChoices<Spot>(entry.description, index => ({ key, field: 'description', index })),
  ];
}

export function showEntryMenu(context: Context, item: Item): void {
  const { review, onChange, t } = context;
  const { key, entry } = item;
  const [above, below] = [neighbourOf(review, key, -1), neighbourOf(review, key, 1)];
  const lines = linesAsChoices(entry.description, index => index);
  const names = isListing(entry.section) ? namesIn(entry.title) : [];

  async function splitAtLine() {
    const line = await choose(t('review.whichLine'), lines);
    if (line !== undefined) onChange(split(review, key, line));
  }

  showMenu(
    entryName(entry, t),
    compact<RowProps | false | undefined>([
      {
        label: t('sections.moveTo'),
        icon: 'arrow-redo-outline',
        onPress: () => void moveEntries(context, [key], t('sections.moveTo')),
      },
      {
        label: t('review.movePart'),
        icon: 'text-outline',
        onPress: () => void movePart(context, partsOf(context, item)),
      },
      names.length > 1
        ? {
            label: t('review.split'),
            detail: excerpt(names.join(' | ')),
            icon: 'cut-outline',
            onPress: () => onChange(splitNames(review, key)),
          }
        : lines.length > 0 && {
            label: t('review.split'),
            icon: 'cut-outline',
            onPress: () => void splitAtLine(),
          },
      above && {
        label: t('review.join'),
        detail: entryName(above.entry, t),
        icon: 'git-merge-outline',
        onPress: () => onChange(join(review, key)),
      },
      above && {
        label: t('resume.moveUp'),
        icon: 'arrow-up',
        onPress: () => onChange(shift(review, key, -1)),
      },
      below && {
        label: t('resume.moveDown'),
        icon: 'arrow-down',
        onPress: () => onChange(shift(review, key, 1)),
      },
      {
        label: t('review.drop'),
        icon: 'close-circle-outline',
        danger: true,
        onPress: () => onChange(drop(review, key)),
      },
    ]),
  );
}
