import { listFields } from '../../domain/letters/fields';
import { isRunningNumber, nextNumbers } from '../../domain/letters/runningNumbers';
import type { TakenNumbers } from '../../domain/records/takenNumbers';
import { answersOf, filledLetter, reopened, type FilledText, type Spelling } from './filledLetter';

/** A letter's text with the next running numbers in place of its own, and nothing else changed. */
export function renumbered(
  letter: FilledText,
  taken: readonly TakenNumbers[],
  spelling: Spelling,
): FilledText {
  const { body, filling } = letter;
  const answers = answersOf(filling);
  const numbered = (filling ? listFields(filling.source) : []).filter(
    field => isRunningNumber(field) && answers.get(field.name),
  );
  if (numbered.length === 0) return { body, filling };
  const form = reopened(letter, spelling);
  const refillable = form.changedByHand.every(isRunningNumber) ? form.template : form.refillable;
  return filledLetter(
    { ...form, refillable },
    new Map([...answers, ...nextNumbers(taken, numbered, answers)]),
    spelling,
    listFields(form.template).filter(({ name, part }) => !part && !answers.has(name)),
  );
}
