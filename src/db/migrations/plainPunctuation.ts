const PLAIN_FORMS: [plain: string, variants: string][] = [
  ["''", '‘’‚‛‹›′ʼ`'],
  ['"', '“”„‟«»'],
  ['-', '\u2010\u2011\u2012\u2013\u2014\u2015\u2212'],
  ['', '\u00ad\u200b'],
];

/** Brings the search text of the first format in line with `fold`, which now unifies punctuation. */
export const plainPunctuation = ['applications', 'templates'].flatMap(table =>
  PLAIN_FORMS.map(([plain, variants]) => {
    const replaced = [...variants].reduce(
      (text, variant) => `replace(${text}, '${variant}', '${plain}')`,
      'search',
    );
    return `UPDATE ${table} SET search = ${replaced} WHERE search GLOB '*[${variants}]*'`;
  }),
);
