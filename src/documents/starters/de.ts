import { invoiceTable, type StarterSet } from './starter';

const labels = {
  salutation: 'Anrede',
  expertise: 'Ihr Fachgebiet',
  achievement: 'Ein Erfolg, auf den Sie stolz sind',
  motivation: 'Warum dieses Unternehmen',
  degree: 'Studien- oder Ausbildungsfach',
  school: 'Hochschule oder Schule',
  practice: 'Ein Praktikum oder Projekt und was Sie gelernt haben',
  interview_date: 'Datum des Gesprächs',
  topic: 'Ein Thema des Gesprächs',
  applied_date: 'Datum der Bewerbung',
  last_day: 'Letzter Tag des Arbeitsverhältnisses',
  person: 'Empfohlene Person',
  period: 'Dauer der Zusammenarbeit',
  strengths: 'Stärken der Person',
  example: 'Ein Beispiel ihrer Arbeit',
  invoice_number: 'Rechnungsnummer',
  service_date: 'Leistungsdatum oder -zeitraum',
  tax_id: 'Steuernummer oder USt-IdNr.',
  item: 'Leistung',
  quantity: 'Menge',
  amount: 'Betrag',
  subtotal: 'Nettobetrag',
  tax_rate: 'Steuersatz',
  tax: 'Umsatzsteuer',
  total: 'Rechnungsbetrag',
  due_date: 'Zahlbar bis',
  payment: 'Bankverbindung',
};

const HEAD = `@sender {{sender_name}}
{{sender_address}}
{{sender_phone}}
{{sender_email}}

@recipient {{company}}
{{contact}}
{{recipient_address}}

@date {{date}}`;

const GREETING = `{{salutation=Sehr geehrte Damen und Herren}},`;

const FOOT = `@closing Mit freundlichen Grüßen

@signature {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'din5008', typeface: 'sans' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Anschreiben (mit Berufserfahrung)',
      text: `${HEAD}

@subject Bewerbung als {{role}}

${GREETING}

die ausgeschriebene Stelle als {{role}} knüpft unmittelbar an meine bisherige Arbeit an. Im Bereich {{expertise}} habe ich gelernt, Verantwortung für Ergebnisse zu übernehmen, klare Prioritäten zu setzen und alle Beteiligten einzubinden.

{{achievement}}

{{motivation}}

Diese Erfahrung möchte ich in Ihr Team einbringen. Gern erläutere ich Ihnen in einem persönlichen Gespräch, wie ich Sie unterstützen kann. Ich freue mich auf Ihre Einladung.

${FOOT}

**Anlagen**
Lebenslauf, Zeugnisse`,
    },
    coverFirstJob: {
      name: 'Anschreiben (Berufseinstieg)',
      text: `${HEAD}

@subject Bewerbung als {{role}}

${GREETING}

meinen Berufsweg möchte ich bei Ihnen als {{role}} beginnen. Die fachlichen Grundlagen dafür habe ich im Fach {{degree}} ({{school}}) erworben, und nun möchte ich sie in der Praxis einsetzen.

{{practice}}

{{motivation}}

In neue Aufgaben arbeite ich mich schnell ein, frage nach, wenn etwas unklar ist, und bringe Begonnenes zuverlässig zu Ende. Ich freue mich darauf, Sie in einem persönlichen Gespräch kennenzulernen.

${FOOT}

**Anlagen**
Lebenslauf, Zeugnisse`,
    },
    thankYou: {
      name: 'Dank nach dem Vorstellungsgespräch',
      text: `${HEAD}

@subject Unser Gespräch am {{interview_date}}

${GREETING}

vielen Dank für das offene Gespräch über die Stelle als {{role}}. Besonders unser Austausch über {{topic=die anstehenden Aufgaben}} hat mir ein klares Bild von Ihrem Team und seinen Zielen gegeben.

Das Gespräch hat mich in meinem Wunsch bestärkt, bei Ihnen mitzuarbeiten. Wenn Ihnen Referenzen oder Arbeitsproben bei der Entscheidung helfen, reiche ich sie gern nach.

Ich freue mich auf Ihre Rückmeldung.

${FOOT}`,
    },
    followUp: {
      name: 'Nachfrage zur Bewerbung',
      text: `${HEAD}

@subject Meine Bewerbung als {{role}}

${GREETING}

am {{applied_date}} habe ich mich bei Ihnen als {{role}} beworben. Da mich die Stelle nach wie vor sehr interessiert, möchte ich mich nach dem Stand des Auswahlverfahrens erkundigen.

Können Sie bereits absehen, wann Sie eine Entscheidung treffen? Sollten noch Unterlagen fehlen, reiche ich sie umgehend nach.

Vielen Dank für Ihre Auskunft.

${FOOT}`,
    },
    resignation: {
      name: 'Kündigung',
      text: `${HEAD}

@subject Kündigung meines Arbeitsvertrags

${GREETING}

hiermit kündige ich mein Arbeitsverhältnis ordentlich und fristgerecht zum {{last_day}}, hilfsweise zum nächstmöglichen Termin.

Bitte bestätigen Sie mir den Erhalt dieser Kündigung und das Beendigungsdatum schriftlich. Außerdem bitte ich Sie um ein qualifiziertes Arbeitszeugnis.

Für die gute Zusammenarbeit bedanke ich mich. Meine Aufgaben werde ich bis zu meinem Ausscheiden geordnet übergeben.

${FOOT}`,
    },
    reference: {
      name: 'Empfehlungsschreiben',
      text: `${HEAD}

@subject Empfehlung für {{person}}

${GREETING}

sehr gern empfehle ich Ihnen {{person}}. Wir haben {{period}} lang zusammengearbeitet. In dieser Zeit habe ich vor allem {{strengths=die sorgfältige Arbeitsweise und das sichere Urteil}} schätzen gelernt.

{{example}}

Ich würde jederzeit wieder mit {{person}} zusammenarbeiten und spreche diese Empfehlung ohne Einschränkung aus. Ihre Fragen beantworte ich gern persönlich.

${FOOT}`,
    },
    invoice: {
      name: 'Rechnung',
      text: `${HEAD}

@subject Rechnung Nr. {{invoice_number}}

Leistungszeitraum: {{service_date=entspricht dem Rechnungsdatum}}
Steuernummer/USt-IdNr.: {{tax_id}}

${invoiceTable(labels)}

Vielen Dank für Ihren Auftrag. Bitte überweisen Sie den Rechnungsbetrag bis zum {{due_date}} unter Angabe der Rechnungsnummer.

{{payment}}

${FOOT}`,
    },
  },
};
