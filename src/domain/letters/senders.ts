import type { Language } from '../language';
import type { Letter, LetterPage } from '../records/letter';
import type { Sender, SenderDetails } from '../records/sender';
import type { RichText } from '../richText/richText';
import type { TemplateField, Values } from './fields';
import { meaningOf } from './fields/knownFields';
import { SENDER_FIELDS } from './fields/suggestedValues';
import { roleOf } from './letterRoles';

type Sent = LetterPage & Pick<Letter, 'sender'>;

const DETAILS = new Map<string | undefined, keyof SenderDetails>(Object.entries(SENDER_FIELDS));

export const asksForSender = (fields: readonly TemplateField[], language: Language) =>
  fields.some(field => DETAILS.has(meaningOf(field, language)));

/** The details in a form that `known` lacks or has otherwise. An emptied field only leaves one out of this letter. */
export function newDetails(
  fields: readonly TemplateField[],
  values: Values,
  language: Language,
  known: SenderDetails = {},
): SenderDetails {
  return Object.fromEntries(
    fields.flatMap(field => {
      const detail = DETAILS.get(meaningOf(field, language));
      const value = values.get(field.name)?.trim();
      return detail && value && value !== known[detail]?.trim() ? [[detail, value]] : [];
    }),
  );
}

/** The page without the logo and signature that a sender lent it. */
export function withoutSender<Page extends Sent>(page: Page): Page {
  const own = (image?: string) =>
    image && page.sender?.images.includes(image) ? undefined : image;
  return {
    ...page,
    logoUri: own(page.logoUri),
    signatureUri: own(page.signatureUri),
    sender: undefined,
  };
}

/** The page with the sender's logo and signature where it has none of its own. A text that nobody signs gets no signature. */
export function withSender<Page extends Sent>(
  sent: Page,
  body: RichText,
  sender: Sender | undefined,
): Page & Sent {
  const page = withoutSender(sent);
  if (!sender) return page;
  const isSigned = body.content?.some(block => /^(closing|signature)$/.test(roleOf(block) ?? ''));
  const logo = page.logoUri ? undefined : sender.logoUri;
  const signature = page.signatureUri || !isSigned ? undefined : sender.signatureUri;
  return {
    ...page,
    logoUri: logo ?? page.logoUri,
    signatureUri: signature ?? page.signatureUri,
    sender: { id: sender.id, images: [logo, signature].flatMap(image => image ?? []) },
  };
}

/** Address, contacts, and bank and tax details, a column each. */
export const footerFrom = ({ fullName, address, phone, email, bank, tax }: SenderDetails) =>
  [
    [fullName, address],
    [phone, email],
    [bank, tax],
  ].map(lines => lines.filter(line => line?.trim()).join('\n'));
