import { Platform } from 'react-native';

// For what Poppins lacks, such as Vietnamese and Cyrillic, a browser would choose a serif.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  regular: family('Poppins-Regular'),
  semibold: family('Poppins-SemiBold'),
  bold: family('Poppins-Bold'),
};

export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
  section: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  card: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

/** Text follows the system's size up to here. iOS goes on to over three times, where no word fits a button. */
export const MAX_FONT_SCALE = 2;
