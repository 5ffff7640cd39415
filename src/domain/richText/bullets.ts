/** Word's Symbol bullets arrive as the private-use characters at the end. */
const BULLETS = '•◦▪▫●‣⁃∙・･❖➢➤►▶▸✓✔\uf0a7\uf0b7\uf0d8\uf0fc';

/**
 * The source of a pattern for a typed bullet, or one of `more` signs. Two in a row are no bullet:
 * "○○様" leaves a name open, and "・・・" is an ellipsis.
 */
export const bulletPattern = (more = '') => `[${BULLETS}${more}](?![${BULLETS}${more}·])`;
