/** Both phones' converters print as soon as the page has loaded, which is before a face that layout asks for. */
export const withFontsFirst = (html: string) =>
  html.replace('<body>', '<script>document.fonts.forEach(face => face.load())</script><body>');
