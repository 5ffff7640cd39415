export function deviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
