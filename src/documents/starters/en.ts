import type { StarterSet } from './starter';

export const SENTENCES = 'Whole sentences: this prints as a paragraph of its own.';

const labels = {
  expertise: { label: 'Your field of work', example: 'supply chain planning' },
  achievement: {
    label: 'A result you are proud of',
    hint: SENTENCES,
    example: 'At Northwind I cut delivery times by a third in one year.',
  },
  motivation: {
    label: 'Why this company',
    hint: SENTENCES,
    example: 'I want to join you because your products make repairs affordable.',
  },
  degree: { label: 'Your degree or training', example: 'degree in chemistry' },
  school: { label: 'School or university', example: 'Leeds University' },
  practice: {
    label: 'An internship or project, and what you learned',
    hint: SENTENCES,
    example: 'During my internship I built a tool that the team still uses.',
  },
  interview_date: 'Date of the interview',
  topic: { label: 'A topic you discussed', example: 'the new warehouse' },
  applied_date: 'Date you applied',
  last_day: 'Last working day',
  person: { label: 'Person you recommend', example: 'Alex Rivera' },
  pronoun: { label: 'Pronoun', options: ['she', 'he', 'they'] },
  context: { label: 'How you know them', example: 'as a student in my chemistry class' },
  strengths: { label: 'Their strengths', example: 'curiosity and perseverance' },
  work: 'Quality of work',
  team: 'Working with others',
  lead: 'Taking the lead',
  example: {
    label: 'An example of their work',
    hint: SENTENCES,
    example: 'The final project was the best of its year.',
  },
  invoice_number: { label: 'Invoice number', example: '2027-001' },
  service_date: { label: 'Date or period of service', example: 'March 2027' },
  due_date: 'Due date',
};

export const HEAD = `@sender {{sender_name}}
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@date {{date}}

@recipient {{contact}}
{{company}}
{{recipient_address}}`;

export const FOOT = `@closing Sincerely,

@signature {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'usBlock', typeface: 'serif' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Cover letter (experienced)',
      text: `${HEAD}

@subject Application for {{role}}

{{greeting=Dear Hiring Manager}},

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

{{greeting=Dear Hiring Manager}},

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

{{greeting=Dear Hiring Team}},

Thank you for meeting with me on {{interview_date}} about the {{role}} position. I especially enjoyed our discussion of {{topic=the work ahead}}, and I left with a clear picture of the team and its goals.

The conversation confirmed my interest in joining {{company}}. If references or samples of my work would help you decide, I will gladly send them.

I look forward to hearing about the next steps.

${FOOT}`,
    },
    followUp: {
      name: 'Follow-up on an application',
      text: `${HEAD}

@subject My application for {{role}}

{{greeting=Dear Hiring Manager}},

On {{applied_date}} I applied for the {{role}} position at {{company}}. I remain very interested and would like to ask where the search stands.

If anything is missing from my application, I will send it right away. I would also be grateful to know when you expect to make a decision.

Thank you for your time.

${FOOT}`,
    },
    resignation: {
      name: 'Resignation',
      text: `${HEAD}

@subject Notice of resignation

{{greeting=Dear Human Resources}},

Please accept this letter as notice of my resignation from my position as {{role}} at {{company}}. My last working day will be {{last_day}}.

Thank you for the opportunities and support I have had here. Until I leave, I will complete my open work and help hand over my responsibilities.

Please confirm receipt of this notice and my final date of employment in writing.

${FOOT}`,
    },
    reference: {
      name: 'Letter of reference',
      text: `${HEAD}

@subject Reference for {{person}}

{{greeting=To whom it may concern}},

I am pleased to recommend {{person}}. I have come to know {{pronoun:her|him|them}} well {{context=through our work together}}, and I value {{pronoun:her|his|their}} {{strengths=care and sound judgment}}.

{{work}}{{pronoun:Her|His|Their}} work is thorough and on time. {{pronoun:She grasps|He grasps|They grasp}} new ideas quickly and {{pronoun:does|does|do}} not give up on a hard problem.

{{team}}Others like working with {{pronoun:her|him|them}}. {{pronoun:She listens, shares what she knows and takes|He listens, shares what he knows and takes|They listen, share what they know and take}} criticism well.

{{lead}}When a group needs direction, {{pronoun:she takes|he takes|they take}} responsibility and {{pronoun:sees|sees|see}} the task through.

{{example}}

I recommend {{person}} without reservation. Please contact me if you would like to know more about {{pronoun:her|him|them}}.

${FOOT}`,
    },
    invoice: {
      name: 'Invoice',
      text: `${HEAD}

@heading Invoice {{invoice_number}}

For services provided: {{service_date=as listed below}}

@items

Please pay the total by {{due_date}} and quote the invoice number with your payment.

{{sender_bank}}

Tax number: {{sender_tax}}

Thank you for your business.`,
    },
  },
};
