import type { StarterSet } from './starter';

export const SENTENCES = 'Frases completas: o texto é impresso como um parágrafo próprio.';

const labels = {
  expertise: { label: 'Sua área de atuação', example: 'logística' },
  achievement: {
    label: 'Um resultado de que você se orgulha',
    hint: SENTENCES,
    example: 'No cargo atual, reduzi em um terço os prazos de entrega.',
  },
  motivation: {
    label: 'Por que esta empresa',
    hint: SENTENCES,
    example: 'Quero fazer parte da equipe porque seus produtos são feitos para durar.',
  },
  degree: { label: 'Seu curso', example: 'Engenharia Química' },
  school: { label: 'Escola ou universidade', example: 'Universidade Federal do Paraná' },
  practice: {
    label: 'Um estágio ou projeto, e o que você aprendeu',
    hint: SENTENCES,
    example: 'No estágio, criei uma ferramenta que a equipe usa até hoje.',
  },
  interview_date: 'Data da entrevista',
  topic: { label: 'Um assunto da conversa', example: 'o novo centro de distribuição' },
  applied_date: 'Data da candidatura',
  last_day: 'Último dia de trabalho',
  person: { label: 'Pessoa recomendada', example: 'Alex Silva' },
  pronoun: { label: 'Pronome', options: ['ela', 'ele', 'neutro'] },
  context: { label: 'De onde você conhece a pessoa', example: 'nas minhas aulas de química' },
  strengths: { label: 'Pontos fortes da pessoa', example: 'sua curiosidade e sua persistência' },
  work: 'Qualidade do trabalho',
  team: 'Trabalho em equipe',
  lead: 'Iniciativa',
  example: {
    label: 'Um exemplo do trabalho dela',
    hint: SENTENCES,
    example: 'Seu projeto final foi o melhor da turma.',
  },
  invoice_number: { label: 'Número da fatura', example: '2027-001' },
  service_date: { label: 'Data ou período do serviço', example: 'março de 2027' },
  due_date: 'Data de vencimento',
};

export const HEAD = `@sender **{{sender_name}}**
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@date @right {{sender_city}}, {{date}}

@recipient {{company}}
{{contact}}
{{recipient_address}}`;

export const GREETING = `{{greeting}},`;

export const FOOT = `@closing Atenciosamente,

@signature {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'plain', typeface: 'sans' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Carta de apresentação (com experiência)',
      text: `${HEAD}

@subject Assunto: candidatura à vaga de {{role}}

${GREETING}

Apresento minha candidatura à vaga de {{role}}. Minha trajetória na área de {{expertise}} me ensinou a responder por resultados, definir prioridades claras e colaborar com equipes diversas.

{{achievement}}

{{motivation}}

Gostaria de colocar essa experiência a serviço da sua equipe. Envio meu currículo anexo e fico à disposição para uma entrevista. Agradeço desde já a atenção.

${FOOT}`,
    },
    coverFirstJob: {
      name: 'Carta de apresentação (primeiro emprego)',
      text: `${HEAD}

@subject Assunto: candidatura à vaga de {{role}}

${GREETING}

Gostaria de iniciar minha carreira na sua equipe, como {{role}}. O curso de {{degree}} ({{school}}) me deu uma base sólida, que agora quero colocar em prática.

{{practice}}

{{motivation}}

Aprendo rápido, pergunto quando algo não está claro e concluo o que começo. Envio meu currículo anexo e terei prazer em me apresentar em uma entrevista.

${FOOT}`,
    },
    thankYou: {
      name: 'Agradecimento após entrevista',
      text: `${HEAD}

@subject Assunto: entrevista de {{interview_date}}

${GREETING}

Agradeço o tempo que me dedicaram na entrevista para a vaga de {{role}}. Gostei especialmente da conversa sobre {{topic=os próximos desafios}}, que me deu uma visão clara da equipe e de seus objetivos.

O encontro confirmou meu interesse em trabalhar com vocês. Se referências ou amostras do meu trabalho ajudarem na decisão, terei prazer em enviá-las.

Fico no aguardo das próximas etapas.

${FOOT}`,
    },
    followUp: {
      name: 'Acompanhamento de candidatura',
      text: `${HEAD}

@subject Assunto: minha candidatura à vaga de {{role}}

${GREETING}

Em {{applied_date}}, enviei minha candidatura à vaga de {{role}}. Continuo com grande interesse e gostaria de saber em que etapa está o processo seletivo.

Caso falte algum documento, posso enviá-lo imediatamente. Também agradeceria se pudessem informar quando preveem uma decisão.

Agradeço a atenção.

${FOOT}`,
    },
    resignation: {
      name: 'Pedido de demissão',
      text: `${HEAD}

@subject Assunto: pedido de demissão

${GREETING}

Venho comunicar meu pedido de demissão do cargo de {{role}} que ocupo nesta empresa. Cumprirei o aviso prévio, e meu último dia de trabalho será {{last_day}}.

Solicito a confirmação por escrito do recebimento desta carta e as providências para a rescisão do contrato.

Agradeço as oportunidades que tive e colaborarei até lá na transição das minhas atividades.

${FOOT}`,
    },
    reference: {
      name: 'Carta de recomendação',
      text: `${HEAD}

@subject Assunto: recomendação de {{person}}

{{greeting=A quem possa interessar}},

Tenho a satisfação de recomendar {{person}}. Pude {{pronoun:conhecê-la|conhecê-lo|conhecer essa pessoa}} bem {{context=em nosso trabalho conjunto}} e valorizo especialmente {{strengths=seu cuidado e seu bom senso}}.

{{work}}{{pronoun:Ela é dedicada|Ele é dedicado|É uma pessoa dedicada}} e cumpre os prazos. Assimila ideias novas com rapidez e não desiste diante de um problema difícil.

{{team}}É fácil trabalhar {{pronoun:com ela|com ele|ao seu lado}}: sabe ouvir, compartilha o que sabe e recebe bem as críticas.

{{lead}}Quando um grupo precisa de direção, assume a responsabilidade e leva a tarefa até o fim.

{{example}}

Recomendo {{person}} sem ressalvas e fico à disposição para mais informações.

${FOOT}`,
    },
    invoice: {
      name: 'Fatura',
      text: `${HEAD}

@heading Fatura nº {{invoice_number}}

CPF/CNPJ do emitente: {{sender_tax}}
Período do serviço: {{service_date=data desta fatura}}

@items

Solicito o pagamento até {{due_date}}, com a indicação do número da fatura.

{{sender_bank}}

Este documento não substitui a nota fiscal.`,
    },
  },
};
