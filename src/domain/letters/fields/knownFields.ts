import { LANGUAGES, type Language } from '../../language';
import { fold } from '../../text';
import type { FieldKind, TemplateField } from './field';

interface Known {
  /** In the order of `LANGUAGES`, between bars. */
  labels: string;
  /** What else users call it. */
  aliases: string;
  kind?: FieldKind;
}

const KNOWN = {
  date: {
    kind: 'date',
    labels: 'Date|Datum|Fecha|Date|日付|Data|日期',
    aliases:
      'today|todays date|current date|letter date|heute|briefdatum|hoy|date du jour|今日|作成日|hoje|今天',
  },
  company: {
    labels: 'Company|Unternehmen|Empresa|Entreprise|会社名|Empresa|公司名称',
    aliases:
      'company name|employer|organisation|organization|firma|firmenname|arbeitgeber|compañía|société|会社|企業名|公司|单位',
  },
  contact: {
    labels:
      'Contact person|Ansprechperson|Persona de contacto|Destinataire|担当者名|Pessoa de contato|联系人',
    aliases:
      'contact name|hiring manager|recruiter|ansprechpartner|ansprechpartnerin|kontakt|contacto|interlocuteur|担当者|contato',
  },
  recipient_address: {
    kind: 'lines',
    labels:
      'Recipient’s address|Anschrift des Empfängers|Dirección del destinatario|Adresse du destinataire|宛先の住所|Endereço do destinatário|收件人地址',
    aliases: '',
  },
  role: {
    labels: 'Job title|Stelle|Puesto|Poste|職種|Cargo|职位',
    aliases: 'position|job|stellenbezeichnung|stellentitel|応募職種|ポジション|vaga|岗位|应聘职位',
  },
  sender_name: {
    labels: 'Your name|Ihr Name|Tu nombre|Votre nom|あなたの氏名|Seu nome|您的姓名',
    aliases:
      'sender|my name|applicant|applicant name|absender|mein name|remitente|expéditeur|差出人|remetente|发件人',
  },
  sender_address: {
    kind: 'lines',
    labels:
      'Your address|Ihre Anschrift|Tu dirección|Votre adresse|あなたの住所|Seu endereço|您的地址',
    aliases: 'my address|absenderadresse|meine adresse|差出人住所',
  },
  sender_city: {
    labels: 'Your city|Ihr Wohnort|Tu ciudad|Votre ville|あなたの市区町村|Sua cidade|您所在的城市',
    aliases: 'my city',
  },
  sender_phone: {
    labels:
      'Your phone|Ihre Telefonnummer|Tu teléfono|Votre téléphone|あなたの電話番号|Seu telefone|您的电话',
    aliases: 'my phone',
  },
  sender_email: {
    labels:
      'Your email|Ihre E-Mail-Adresse|Tu correo|Votre e-mail|あなたのメールアドレス|Seu e-mail|您的邮箱',
    aliases: 'my email',
  },
} satisfies Record<string, Known>;

/** The fields whose meaning the app knows, so that it can offer and fill them. */
export type KnownName = keyof typeof KNOWN;
const NAMES = Object.keys(KNOWN) as KnownName[];

export function knownField(name: KnownName, language: Language): TemplateField {
  const { labels, kind }: Known = KNOWN[name];
  return { name, label: labels.split('|')[LANGUAGES.indexOf(language)], ...(kind && { kind }) };
}

export const knownFields = (language: Language) => NAMES.map(name => knownField(name, language));

const keyOf = (text: string) => fold(text).replace(/[\s_'’.:-]/g, '');

const MEANINGS = new Map(
  NAMES.flatMap(name =>
    [name, ...KNOWN[name].labels.split('|'), ...KNOWN[name].aliases.split('|')]
      .filter(Boolean)
      .map(text => [keyOf(text), name] as const),
  ),
);

/** What a field stands for, by its label or else its name, in any of the app's languages. */
export function meaningOf({ name, label = '' }: TemplateField): KnownName | undefined {
  return MEANINGS.get(keyOf(label)) ?? MEANINGS.get(keyOf(name));
}

/** A field without a kind of its own has that of its meaning, so a plain `{{date}}` is a date. */
export function kindOf(field: TemplateField): FieldKind {
  const meaning = meaningOf(field);
  const known: Known | undefined = meaning && KNOWN[meaning];
  return field.kind ?? known?.kind ?? 'text';
}
