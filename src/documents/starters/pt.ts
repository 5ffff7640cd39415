import { invoiceTable, type StarterSet } from './starter';

const labels = {
  salutation: 'Saudação',
  expertise: 'Sua área de atuação',
  achievement: 'Um resultado de que você se orgulha',
  motivation: 'Por que esta empresa',
  degree: 'Seu curso',
  school: 'Escola ou universidade',
  practice: 'Um estágio ou projeto, e o que você aprendeu',
  interview_date: 'Data da entrevista',
  topic: 'Um assunto da conversa',
  applied_date: 'Data da candidatura',
  last_day: 'Último dia de trabalho',
  person: 'Pessoa recomendada',
  period: 'Tempo de trabalho em conjunto',
  strengths: 'Pontos fortes da pessoa',
  example: 'Um exemplo do trabalho dela',
  invoice_number: 'Número da fatura',
  service_date: 'Data ou período do serviço',
  tax_id: 'Seu CPF ou CNPJ',
  item: 'Descrição',
  quantity: 'Quantidade',
  amount: 'Valor',
  subtotal: 'Subtotal',
  tax_rate: 'Alíquota',
  tax: 'Impostos',
  total: 'Total a pagar',
  due_date: 'Data de vencimento',
  payment: 'Dados para pagamento',
};

const HEAD = `@sender **{{sender_name}}**
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@date @right {{sender_city}}, {{date}}

@recipient {{company}}
{{contact}}
{{recipient_address}}`;

const GREETING = `{{salutation=Prezados senhores}},`;

const FOOT = `@closing Atenciosamente,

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

{{salutation=A quem possa interessar}},

Tenho a satisfação de recomendar {{person}}, com quem trabalhei durante {{period}}. Nesse período, destacou-se por {{strengths=seu cuidado com o trabalho e seu bom senso}}.

{{example}}

Voltaria a trabalhar com {{person}} sem hesitar e faço esta recomendação sem ressalvas. Fico à disposição para mais informações.

${FOOT}`,
    },
    invoice: {
      name: 'Fatura',
      text: `${HEAD}

@heading Fatura nº {{invoice_number}}

CPF/CNPJ do emitente: {{tax_id}}
Período do serviço: {{service_date=data desta fatura}}

${invoiceTable(labels)}

Solicito o pagamento até {{due_date}}, com a indicação do número da fatura.

{{payment}}

Este documento não substitui a nota fiscal.`,
    },
  },
};
