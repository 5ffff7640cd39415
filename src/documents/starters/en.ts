import { invoiceTable, type StarterSet } from './starter';

const labels = {
  salutation: 'Greeting',
  expertise: 'Your field of work',
  achievement: 'A result you are proud of',
  motivation: 'Why this company',
  degree: 'Your degree or training',
  school: 'School or university',
  practice: 'An internship or project, and what you learned',
  interview_date: 'Date of the interview',
  topic: 'A topic you discussed',
  applied_date: 'Date you applied',
  last_day: 'Last working day',
  person: 'Person you recommend',
  period: 'How long you worked together',
  strengths: 'Their strengths',
  example: 'An example of their work',
  invoice_number: 'Invoice number',
  service_date: 'Date or period of service',
  tax_id: 'Your tax number',
  item: 'Description',
  quantity: 'Quantity',
  amount: 'Amount',
  subtotal: 'Subtotal',
  tax_rate: 'Tax rate',
  tax: 'Tax',
  total: 'Total due',
  due_date: 'Due date',
  payment: 'Payment details',
};

const HEAD = `@sender {{sender_name}}
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@date {{date}}

@recipient {{contact}}
{{company}}
{{recipient_address}}`;

const FOOT = `@closing Sincerely,

@signature {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'usBlock', typeface: 'serif' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Cover letter (experienced)',
      text: `${HEAD}

@subject Application for {{role}}

Dear {{contact=Hiring Manager}},

I am applying for the {{role}} position at {{company}}. My background is in {{expertise}}, where I have learned to take responsibility for results, set clear priorities and work well with the people who depend on them.

{{achievement}}

{{motivation}}

I would bring that experience to your team from the first week. My résumé gives the details, and I would welcome a conversation about what you need from this role and how I can help. Thank you for your time and consideration.

${FOOT}`,
    },
    coverFirstJob: {
      name: 'Cover letter (career starter)',
      text: `${HEAD}

@subject Application for {{role}}

Dear {{contact=Hiring Manager}},

I am applying for the {{role}} position at {{company}}. My {{degree}} at {{school}} has given me a solid grounding in the field, and I am eager to put it to work.

{{practice}}

{{motivation}}

I learn quickly, ask when something is unclear and finish what I start. My résumé is enclosed, and I would be glad to tell you more in an interview. Thank you for considering my application.

${FOOT}`,
    },
    thankYou: {
      name: 'Thank-you after an interview',
      text: `${HEAD}

@subject Thank you for the interview

Dear {{contact=Hiring Team}},

Thank you for meeting with me on {{interview_date}} about the {{role}} position. I especially enjoyed our discussion of {{topic=the work ahead}}, and I left with a clear picture of the team and its goals.

The conversation confirmed my interest in joining {{company}}. If references or samples of my work would help you decide, I will gladly send them.

I look forward to hearing about the next steps.

${FOOT}`,
    },
    followUp: {
      name: 'Follow-up on an application',
      text: `${HEAD}

@subject My application for {{role}}

Dear {{contact=Hiring Manager}},

On {{applied_date}} I applied for the {{role}} position at {{company}}. I remain very interested and would like to ask where the search stands.

If anything is missing from my application, I will send it right away. I would also be grateful to know when you expect to make a decision.

Thank you for your time.

${FOOT}`,
    },
    resignation: {
      name: 'Resignation',
      text: `${HEAD}

@subject Notice of resignation

Dear {{contact=Human Resources}},

Please accept this letter as notice of my resignation from my position as {{role}} at {{company}}. My last working day will be {{last_day}}.

Thank you for the opportunities and support I have had here. Until I leave, I will complete my open work and help hand over my responsibilities.

Please confirm receipt of this notice and my final date of employment in writing.

${FOOT}`,
    },
    reference: {
      name: 'Letter of reference',
      text: `${HEAD}

@subject Reference for {{person}}

Dear {{contact=Hiring Manager}},

I am pleased to recommend {{person}}, with whom I worked for {{period}}. In that time I came to rely on {{person}} for {{strengths=careful work and sound judgment}}.

{{example}}

I would gladly work with {{person}} again, and I make this recommendation without reservation. Please contact me if you would like to know more.

${FOOT}`,
    },
    invoice: {
      name: 'Invoice',
      text: `${HEAD}

@heading Invoice {{invoice_number}}

For services provided: {{service_date=as listed below}}

${invoiceTable(labels)}

Please pay the total by {{due_date}} and quote the invoice number with your payment.

{{payment}}

Tax number: {{tax_id}}

Thank you for your business.`,
    },
  },
};
