import type { StarterSet } from './starter';

export const SENTENCES = 'Ganze Sätze: Der Text wird als eigener Absatz gedruckt.';

const labels = {
  expertise: { label: 'Ihr Fachgebiet', example: 'Einkauf und Logistik' },
  achievement: {
    label: 'Ein Erfolg, auf den Sie stolz sind',
    hint: SENTENCES,
    example: 'In meiner jetzigen Stelle habe ich die Lieferzeiten um ein Drittel verkürzt.',
  },
  motivation: {
    label: 'Warum dieses Unternehmen',
    hint: SENTENCES,
    example: 'Zu Ihnen möchte ich, weil Ihre Produkte auf Langlebigkeit ausgelegt sind.',
  },
  degree: { label: 'Studien- oder Ausbildungsfach', example: 'Maschinenbau' },
  school: { label: 'Hochschule oder Schule', example: 'TU Dresden' },
  practice: {
    label: 'Ein Praktikum oder Projekt und was Sie gelernt haben',
    hint: SENTENCES,
    example: 'Im Praktikum habe ich ein Werkzeug entwickelt, das das Team bis heute nutzt.',
  },
  interview_date: 'Datum des Gesprächs',
  topic: { label: 'Ein Thema des Gesprächs', example: 'das neue Lager' },
  applied_date: 'Datum der Bewerbung',
  last_day: 'Letzter Tag des Arbeitsverhältnisses',
  person: { label: 'Empfohlene Person', example: 'Kim Weber' },
  pronoun: { label: 'Pronomen', options: ['sie', 'er', 'neutral'] },
  context: { label: 'Woher Sie die Person kennen', example: 'in meinem Seminar' },
  strengths: { label: 'Stärken der Person', example: 'die Neugier und die Ausdauer' },
  work: 'Qualität der Arbeit',
  team: 'Zusammenarbeit',
  lead: 'Verantwortung',
  example: {
    label: 'Ein Beispiel ihrer Arbeit',
    hint: SENTENCES,
    example: 'Die Abschlussarbeit war die beste des Jahrgangs.',
  },
  invoice_number: { label: 'Rechnungsnummer', example: '2027-001' },
  service_date: { label: 'Leistungsdatum oder -zeitraum', example: 'März 2027' },
  due_date: 'Zahlbar bis',
};

export const HEAD = `@sender {{sender_name}}
{{sender_address}}
{{sender_phone}}
{{sender_email}}

@recipient {{company}}
{{contact}}
{{recipient_address}}

@date {{date}}`;

export const GREETING = `{{greeting}},`;

export const FOOT = `@closing Mit freundlichen Grüßen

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

sehr gern empfehle ich Ihnen {{person}}. Ich habe {{pronoun:sie|ihn|diese Person}} {{context=in unserer gemeinsamen Arbeit}} gut kennengelernt und schätze an {{pronoun:ihr|ihm|ihr}} vor allem {{strengths=die Sorgfalt und das sichere Urteil}}.

{{work}}{{pronoun:Sie arbeitet|Er arbeitet|Die Arbeitsweise ist}} gründlich und termintreu. Neues {{pronoun:erfasst sie schnell|erfasst er schnell|wird schnell erfasst}}, und auch schwierige Aufgaben {{pronoun:bringt sie zu Ende|bringt er zu Ende|werden zu Ende gebracht}}.

{{team}}Andere arbeiten gern mit {{person}} zusammen. Dazu tragen {{pronoun:ihre|seine|die}} Hilfsbereitschaft und {{pronoun:ihr offener|sein offener|der offene}} Umgang mit Kritik bei.

{{lead}}Wenn eine Gruppe Orientierung braucht, übernimmt {{person}} Verantwortung und behält das Ziel im Blick.

{{example}}

Ich empfehle {{person}} ohne Einschränkung. Ihre Fragen beantworte ich gern persönlich.

${FOOT}`,
    },
    invoice: {
      name: 'Rechnung',
      text: `${HEAD}

@subject Rechnung Nr. {{invoice_number}}

Leistungszeitraum: {{service_date=entspricht dem Rechnungsdatum}}
Steuernummer/USt-IdNr.: {{sender_tax}}

@items

Vielen Dank für Ihren Auftrag. Bitte überweisen Sie den Rechnungsbetrag bis zum {{due_date}} unter Angabe der Rechnungsnummer.

{{sender_bank}}

${FOOT}`,
    },
  },
};
