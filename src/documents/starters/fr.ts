import type { StarterSet } from './starter';

export const SENTENCES = 'Des phrases complètes\u00a0: ce texte forme un paragraphe à part.';

const labels = {
  expertise: { label: 'Votre domaine', example: 'logistique' },
  achievement: {
    label: 'Une réussite dont vous êtes fier ou fière',
    hint: SENTENCES,
    example: 'À mon poste actuel, j’ai réduit d’un tiers les délais de livraison.',
  },
  motivation: {
    label: 'Pourquoi cette entreprise',
    hint: SENTENCES,
    example: 'Je souhaite vous rejoindre parce que vos produits sont faits pour durer.',
  },
  degree: { label: 'Votre discipline', example: 'génie chimique' },
  school: { label: 'École ou université', example: 'université de Lille' },
  practice: {
    label: 'Un stage ou un projet, et ce qu’il vous a appris',
    hint: SENTENCES,
    example: 'Pendant mon stage, j’ai créé un outil que l’équipe utilise encore.',
  },
  interview_date: 'Date de l’entretien',
  topic: { label: 'Un sujet abordé', example: 'le nouvel entrepôt' },
  applied_date: 'Date de la candidature',
  last_day: 'Dernier jour de travail',
  person: { label: 'Personne recommandée', example: 'Camille Martin' },
  pronoun: { label: 'Pronom', options: ['elle', 'il', 'neutre'] },
  context: { label: 'Dans quel cadre vous la connaissez', example: 'dans mon cours de chimie' },
  strengths: { label: 'Ses qualités', example: 'sa curiosité et sa persévérance' },
  work: 'Qualité du travail',
  team: 'Travail en équipe',
  lead: 'Sens des responsabilités',
  example: {
    label: 'Un exemple de son travail',
    hint: SENTENCES,
    example: 'Son projet de fin d’études était le meilleur de sa promotion.',
  },
  invoice_number: { label: 'Numéro de facture', example: '2027-001' },
  service_date: { label: 'Date ou période de la prestation', example: 'mars 2027' },
  due_date: 'Date d’échéance',
};

export const HEAD = `@sender **{{sender_name}}**
{{sender_address}}
{{sender_phone}}
{{sender_email}}

@recipient {{company}}
{{contact}}
{{recipient_address}}

@date {{sender_city}}, le {{date}}`;

export const GREETING = `{{greeting}},`;

export const FOOT = `@closing Je vous prie d’agréer, {{greeting}}, l’expression de mes salutations distinguées.

@signature @right {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'plain', typeface: 'serif' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Lettre de motivation (avec expérience)',
      text: `${HEAD}

@subject Objet\u00a0: candidature – {{role}}

${GREETING}

Le poste que vous proposez s’inscrit dans le prolongement direct de mon parcours. Mon expérience en {{expertise}} m’a appris à répondre de mes résultats, à fixer des priorités claires et à travailler avec des interlocuteurs variés.

{{achievement}}

{{motivation}}

Je souhaite aujourd’hui mettre ces acquis au service de votre équipe. Vous trouverez mon CV ci-joint, et j’aurais plaisir à vous exposer ma motivation lors d’un entretien.

${FOOT}`,
    },
    coverFirstJob: {
      name: 'Lettre de motivation (premier emploi)',
      text: `${HEAD}

@subject Objet\u00a0: candidature – {{role}}

${GREETING}

C’est chez {{company}} que je souhaite commencer ma vie professionnelle. Ma formation en {{degree}} ({{school}}) m’a donné des bases solides, que j’ai hâte de mettre en pratique.

{{practice}}

{{motivation}}

J’apprends vite, je pose des questions lorsqu’un point m’échappe et je mène à terme ce que j’entreprends. Vous trouverez mon CV ci-joint, et je me tiens à votre disposition pour un entretien.

${FOOT}`,
    },
    thankYou: {
      name: 'Remerciements après un entretien',
      text: `${HEAD}

@subject Objet\u00a0: notre entretien du {{interview_date}} – {{role}}

${GREETING}

Je vous remercie du temps que vous m’avez accordé. J’ai particulièrement apprécié notre échange sur {{topic=les projets à venir}}, qui m’a donné une vision claire de votre équipe et de ses objectifs.

Cette rencontre a confirmé mon souhait de rejoindre {{company}}. Si des références ou des exemples de mon travail peuvent éclairer votre décision, je vous les transmettrai volontiers.

${FOOT}`,
    },
    followUp: {
      name: 'Relance de candidature',
      text: `${HEAD}

@subject Objet\u00a0: suivi de ma candidature – {{role}}

${GREETING}

Le {{applied_date}}, je vous ai adressé ma candidature. Ce poste m’intéressant toujours vivement, je me permets de vous demander où en est le recrutement.

Si une pièce manque à mon dossier, je vous la ferai parvenir sans délai. Pourriez-vous également m’indiquer quand vous pensez prendre votre décision\u00a0?

${FOOT}`,
    },
    resignation: {
      name: 'Lettre de démission',
      text: `${HEAD}

@subject Objet\u00a0: démission

${GREETING}

Je vous informe par la présente de ma décision de démissionner du poste que j’occupe dans votre entreprise ({{role}}). Compte tenu de mon préavis, mon contrat prendra fin le {{last_day}}.

Je vous prie de me remettre à cette date mon certificat de travail, mon reçu pour solde de tout compte et l’attestation destinée à France Travail.

Je vous remercie de votre confiance et veillerai à la bonne transmission de mes dossiers.

${FOOT}`,
    },
    reference: {
      name: 'Lettre de recommandation',
      text: `${HEAD}

@subject Objet\u00a0: recommandation pour {{person}}

${GREETING}

J’ai le plaisir de vous recommander {{person}}, que j’ai appris à bien connaître {{context=au cours de notre travail commun}}. J’apprécie tout particulièrement {{strengths=sa rigueur et la sûreté de son jugement}}.

{{work}}Méthodique et {{pronoun:ponctuelle|ponctuel|fiable}}, {{pronoun:elle|il|cette personne}} assimile vite les idées nouvelles et ne renonce pas devant la difficulté.

{{team}}Il est agréable de travailler {{pronoun:avec elle|avec lui|à ses côtés}}\u00a0: {{pronoun:elle|il|cette personne}} écoute, partage ce {{pronoun:qu’elle|qu’il|qu’elle}} sait et accepte la critique.

{{lead}}Lorsqu’un groupe a besoin d’un cap, {{person}} prend ses responsabilités et mène la tâche à son terme.

{{example}}

C’est sans réserve que j’appuie sa candidature, et je reste à votre disposition pour tout renseignement.

${FOOT}`,
    },
    invoice: {
      name: 'Facture',
      text: `${HEAD}

@heading Facture n°\u00a0{{invoice_number}}

SIRET\u00a0: {{sender_tax}}
Date de la prestation\u00a0: {{service_date=celle de la facture}}

@items

Merci de régler cette facture au plus tard le {{due_date}} en rappelant son numéro.

{{sender_bank}}

Pas d’escompte pour paiement anticipé. Entre professionnels, tout retard entraîne des pénalités au taux de refinancement de la BCE majoré de dix points et une indemnité forfaitaire de 40\u00a0€ pour frais de recouvrement.`,
    },
  },
};
