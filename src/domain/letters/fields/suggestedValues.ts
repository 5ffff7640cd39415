import type { CalendarDate } from '../../dates/calendarDate';
import type { Language } from '../../language';
import type { Application } from '../../records/application';
import type { Personal } from '../../records/resume';
import { joined } from '../../text';
import type { TemplateField } from './field';
import { meaningOf, type KnownName } from './knownFields';

export interface Sources {
  today: CalendarDate;
  language: Language;
  personal?: Personal;
  application?: Pick<Application, 'company' | 'role' | 'contactName'>;
}

/** The address in the order that the post of a language's countries expects. */
function postalAddress({ street, postcode, city, region }: Personal, language: Language): string {
  const lines = {
    en: [street, joined([joined([city, region], ', '), postcode], ' ')],
    pt: [street, joined([postcode, joined([city, region], ' – ')], ' ')],
    ja: [postcode && `〒${postcode.replace('〒', '')}`, joined([region, city, street], '')],
    zh: [joined([joined([region, city, street], ''), postcode], ' ')],
  }[language as string] ?? [street, joined([postcode, city], ' ')];
  return joined(lines, '\n');
}

/** What the fields that fill themselves start with, by field name. */
export function suggestedValues(
  fields: readonly TemplateField[],
  { today, language, personal, application }: Sources,
): Map<string, string> {
  const known: Partial<Record<KnownName, string>> = {
    date: today,
    company: application?.company,
    role: application?.role,
    contact: application?.contactName,
    sender_name: personal?.fullName,
    sender_address: personal && postalAddress(personal, language),
    sender_city: personal?.city,
    sender_phone: personal?.phone,
    sender_email: personal?.email,
  };
  // A greeting follows the contact person's field, and stands in for it where there is none.
  const hasContact = fields.some(field => meaningOf(field, language) === 'contact');
  return new Map(
    fields.flatMap(field => {
      const meaning =
        field.kind === 'greeting' && !hasContact ? 'contact' : meaningOf(field, language);
      const value = meaning && known[meaning];
      return value ? [[field.name, value] as const] : [];
    }),
  );
}
