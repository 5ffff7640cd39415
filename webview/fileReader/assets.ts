export const assets = { cmaps: 'pdfjs-dist/cmaps' };
