import { FOOT, GREETING, HEAD, SENTENCES } from '../fr';
import { toPerson, type EverydaySet } from '../starter';

export const starters: EverydaySet = {
  labels: {
    subject: { label: 'Objet', example: 'réparation du chauffage' },
    message: { label: 'Votre message', hint: 'Vous pouvez aussi l’écrire ensuite dans la lettre.' },
    contract: { label: 'Ce que vous résiliez', example: 'abonnement Internet' },
    reference_no: 'Numéro de client ou de commande',
    end_date: { label: 'Date de fin', hint: 'Laissez vide pour le premier jour possible.' },
    stop_debit: 'Arrêter les prélèvements',
    no_offers: 'Refuser la prospection',
    purchase: { label: 'Produit ou service', example: 'lave-linge W 200' },
    purchase_date: 'Date d’achat',
    problem: {
      label: 'Ce qui ne va pas',
      hint: SENTENCES,
      example: 'L’appareil fuit depuis le premier lavage.',
    },
    remedy: {
      label: 'Ce que vous demandez',
      options: ['réparation', 'remplacement', 'remboursement'],
    },
    reply_by: 'Date limite',
    receipt: 'Justificatif joint',
    unpaid_invoice: { label: 'Numéro de la facture impayée', example: '2027-001' },
    invoiced_on: 'Date de cette facture',
    amount: 'Montant dû',
    pay_by: 'À régler au plus tard le',
    last_notice: 'Dernière relance',
    period: { label: 'Année ou saison', example: '2027' },
    fee: 'Cotisation',
    fee_by: 'À régler au plus tard le',
    debit: 'Mentionner le prélèvement',
  },
  letters: {
    general: {
      name: 'Lettre',
      text: `${HEAD}

@subject Objet\u00a0: {{subject}}

${GREETING}

{{message}}

${FOOT}`,
    },
    cancellation: {
      name: 'Résiliation',
      text: `${HEAD}

@subject Objet\u00a0: résiliation – {{contract}}
Référence\u00a0: {{reference_no}}

${GREETING}

Par la présente, je vous informe de ma décision de résilier le contrat cité en objet à compter du {{end_date=premier jour possible}}. Je m’oppose à sa reconduction.

{{stop_debit}}Je révoque mon mandat de prélèvement à cette même date.

{{no_offers}}Je m’oppose en outre à l’utilisation de mes données à des fins de prospection.

Je vous remercie de me confirmer par écrit cette résiliation ainsi que sa date d’effet.

${FOOT}`,
    },
    complaint: {
      name: 'Réclamation',
      text: `${HEAD}

@subject Objet\u00a0: réclamation – {{purchase}}
Référence\u00a0: {{reference_no}}

${GREETING}

Je vous signale un problème concernant mon achat du {{purchase_date}}.

{{problem}}

Je vous demande donc de procéder {{remedy:à la réparation sans frais|au remplacement sans frais|au remboursement intégral}} au plus tard le {{reply_by}}. À défaut, je me réserve le droit de saisir le médiateur de la consommation.

{{receipt}}Vous trouverez ci-joint une copie du justificatif d’achat.

${FOOT}`,
    },
    paymentReminder: {
      name: 'Relance de paiement',
      text: `${HEAD}

@subject Objet\u00a0: relance – facture n°\u00a0{{unpaid_invoice}}

${GREETING}

Sauf erreur de ma part, ma facture du {{invoiced_on}} reste impayée à ce jour. Je vous remercie de régler la somme de **{{amount}}** au plus tard le **{{pay_by}}**, en rappelant le numéro de la facture.

{{sender_bank}}

{{last_notice}}Il s’agit de ma dernière relance. Passé ce délai, je me réserve le droit d’engager une procédure de recouvrement.

Si votre règlement a été effectué entre-temps, veuillez ne pas tenir compte de ce courrier.

${FOOT}`,
    },
    feeNotice: {
      name: 'Appel de cotisation',
      text: `${toPerson(HEAD)}

@subject Objet\u00a0: appel de cotisation {{period}}

${GREETING}

Nous vous remercions de votre fidélité\u00a0: votre soutien fait vivre notre association.

Votre cotisation pour {{period}} s’élève à **{{fee}}**. Merci de la régler au plus tard le **{{fee_by}}**, en indiquant votre nom dans le libellé.

{{sender_bank}}

{{debit}}Si vous avez choisi le prélèvement automatique, vous n’avez aucune démarche à faire.

Pensez à nous signaler tout changement d’adresse ou de coordonnées bancaires.

${FOOT.replace('Je vous prie', 'Nous vous prions').replace('mes salutations', 'nos salutations')}`,
    },
  },
};
