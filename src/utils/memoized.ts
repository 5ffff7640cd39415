/**
 * Runs `work` once for each subject, and again when the other arguments differ from the last time.
 * For subjects that are replaced rather than changed; a result is freed with its subject.
 */
export function memoized<Subject extends object, Rest extends unknown[], Result>(
  work: (subject: Subject, ...rest: Rest) => Result,
): (subject: Subject, ...rest: Rest) => Result {
  const kept = new WeakMap<Subject, { rest: Rest; result: Result }>();
  return (subject, ...rest) => {
    const last = kept.get(subject);
    if (last?.rest.length === rest.length && last.rest.every((arg, index) => arg === rest[index]))
      return last.result;
    const result = work(subject, ...rest);
    kept.set(subject, { rest, result });
    return result;
  };
}
