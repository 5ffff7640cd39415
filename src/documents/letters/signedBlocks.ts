import { roleOf } from '../../domain/letters/letterRoles';
import { isEmptyLine, type RichNode } from '../../domain/richText/richText';
import { html, type Html } from '../html';
import { richTextBlocks } from '../richTextHtml';

const kept = (block: Html) => html`<div data-keep>${block}</div>`;

function signatureOf(uri: string | undefined, beside: RichNode | undefined): Html {
  const side = ['center', 'right'].find(align => align === beside?.attrs?.textAlign) ?? '';
  return uri
    ? html`<div class="signature ${side}" data-keep><img data-image="${uri}" alt="" /></div>`
    : html`<div class="signature blank" data-keep></div>`;
}

/**
 * The body's blocks, with the signature image, or room to sign by hand, above the signer's name.
 * All from the closing to the name stays on one page, with the last two lines of the text.
 */
export function signedBlocks(content: RichNode[], signatureUri: string | undefined): Html[] {
  const blocks = richTextBlocks({ type: 'doc', content });
  const roles = blocks.map(({ role }) => role);
  const name = roles.indexOf('signature');
  const closing = roles.lastIndexOf('closing');
  const signs = name >= 0 || !!signatureUri;
  const signAt = name >= 0 ? name : closing >= 0 ? closing + 1 : blocks.length;
  const printed = content.filter(({ type }) => type !== 'notice');
  let ending = closing >= 0 && closing < signAt ? closing : signAt;
  while (isEmptyLine(printed[ending - 1])) ending--;

  const markup = blocks.map(({ markup: block, role }, index) => {
    const isGap = index >= ending && index < signAt && isEmptyLine(printed[index]);
    return isGap || role === 'closing' || role === 'subject' ? kept(block) : block;
  });
  const beside = content.find(block => roleOf(block) === (name < 0 ? 'closing' : 'signature'));
  if (signs) markup.splice(signAt, 0, signatureOf(signatureUri, beside));
  const first = markup[ending];
  if (first) markup[ending] = html`<div data-keep data-keep-lines>${first}</div>`;
  return markup;
}
