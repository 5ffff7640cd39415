export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40 };

export const radius = { button: 8, search: 10, card: 12, chip: 20, header: 30, dialog: 32 };

export const size = {
  touch: 44,
  button: 48,
  field: 52,
  tabBar: 64,
  /** The widest that a form or a list gets. */
  column: 800,
  /** From this window width a preview sits beside its editor. */
  split: 900,
};

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.15)',
};

export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
