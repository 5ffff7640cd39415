import { FOOT, GREETING, HEAD, SENTENCES } from '../de';
import { toPerson, type EverydaySet } from '../starter';

export const starters: EverydaySet = {
  labels: {
    subject: { label: 'Betreff', example: 'Reparatur der Heizung in Wohnung 4' },
    message: {
      label: 'Ihr Text',
      hint: 'Nach der Anrede geht es klein weiter. Sie können den Text auch später im Brief schreiben.',
    },
    contract: { label: 'Was Sie kündigen', example: 'Mitgliedschaft im Fitnessstudio' },
    reference_no: 'Kunden- oder Bestellnummer',
    end_date: { label: 'Kündigung zum', hint: 'Leer lassen für den nächstmöglichen Termin.' },
    stop_debit: 'Lastschriftmandat widerrufen',
    no_offers: 'Werbung widersprechen',
    purchase: { label: 'Ware oder Leistung', example: 'Waschmaschine W 200' },
    purchase_date: 'Kaufdatum',
    problem: {
      label: 'Was nicht in Ordnung ist',
      hint: SENTENCES,
      example: 'Seit der ersten Wäsche läuft Wasser aus.',
    },
    remedy: { label: 'Was Sie verlangen', options: ['Reparatur', 'Ersatz', 'Erstattung'] },
    reply_by: 'Frist',
    receipt: 'Kaufbeleg liegt bei',
    unpaid_invoice: { label: 'Nummer der offenen Rechnung', example: '2027-001' },
    invoiced_on: 'Datum dieser Rechnung',
    amount: 'Offener Betrag',
    pay_by: 'Zahlbar bis',
    last_notice: 'Letzte Mahnung',
    period: { label: 'Jahr oder Saison', example: '2027' },
    fee: 'Beitrag',
    fee_by: 'Zahlbar bis',
    debit: 'Hinweis zur Lastschrift',
  },
  letters: {
    general: {
      name: 'Brief',
      text: `${HEAD}

@subject {{subject}}

${GREETING}

{{message}}

${FOOT}`,
    },
    cancellation: {
      name: 'Vertragskündigung',
      text: `${HEAD}

@subject Kündigung: {{contract}}
Kundennummer: {{reference_no}}

${GREETING}

hiermit kündige ich den oben genannten Vertrag fristgerecht zum {{end_date=nächstmöglichen Termin}}. Einer Verlängerung widerspreche ich.

{{stop_debit}}Das Ihnen erteilte SEPA-Lastschriftmandat widerrufe ich zum Vertragsende.

{{no_offers}}Bitte sehen Sie von Werbung und von Angeboten zur Rückgewinnung ab.

Bitte bestätigen Sie mir die Kündigung schriftlich und nennen Sie dabei das Datum, an dem der Vertrag endet.

${FOOT}`,
    },
    complaint: {
      name: 'Reklamation',
      text: `${HEAD}

@subject Reklamation: {{purchase}}
Kunden- oder Bestellnummer: {{reference_no}}

${GREETING}

zu meinem Kauf vom {{purchase_date}} muss ich Ihnen leider einen Mangel anzeigen.

{{problem}}

Ich bitte Sie, bis zum {{reply_by}} {{remedy:den Mangel kostenlos zu beheben|kostenlos mangelfreien Ersatz zu liefern|den vollen Kaufpreis zu erstatten}}. Sollte die Frist ohne Ergebnis verstreichen, behalte ich mir meine weiteren gesetzlichen Rechte vor.

{{receipt}}Eine Kopie des Kaufbelegs liegt bei.

${FOOT}`,
    },
    paymentReminder: {
      name: 'Zahlungserinnerung',
      text: `${HEAD}

@subject Zahlungserinnerung zur Rechnung Nr. {{unpaid_invoice}}

${GREETING}

zu meiner Rechnung vom {{invoiced_on}} konnte ich noch keinen vollständigen Zahlungseingang feststellen. Bitte überweisen Sie den offenen Betrag von **{{amount}}** bis zum **{{pay_by}}** unter Angabe der Rechnungsnummer.

{{sender_bank}}

{{last_notice}}Dies ist meine letzte Mahnung. Nach Ablauf der Frist behalte ich mir vor, Verzugszinsen zu berechnen und das gerichtliche Mahnverfahren einzuleiten.

Sollten Sie inzwischen gezahlt haben, betrachten Sie dieses Schreiben bitte als gegenstandslos.

${FOOT}`,
    },
    feeNotice: {
      name: 'Beitragsrechnung',
      text: `${toPerson(HEAD)}

@subject Ihr Mitgliedsbeitrag für {{period}}

{{greeting=Liebes Mitglied}},

herzlichen Dank, dass Sie unsere Arbeit mit Ihrer Mitgliedschaft unterstützen.

Ihr Beitrag für {{period}} beträgt **{{fee}}**. Bitte überweisen Sie ihn bis zum **{{fee_by}}** und geben Sie als Verwendungszweck Ihren Namen an.

{{sender_bank}}

{{debit}}Wenn Sie uns ein SEPA-Lastschriftmandat erteilt haben, brauchen Sie nichts zu tun. Wir ziehen den Beitrag zu diesem Termin ein.

Bitte teilen Sie uns mit, wenn sich Ihre Anschrift oder Bankverbindung geändert hat.

${FOOT}`,
    },
  },
};
