import type { StarterSet } from './starter';

export const SENTENCES = 'Frases completas: se imprime como un párrafo aparte.';

const labels = {
  expertise: { label: 'Tu especialidad', example: 'la logística' },
  achievement: {
    label: 'Un logro del que te enorgulleces',
    hint: SENTENCES,
    example: 'En mi puesto actual reduje un tercio los plazos de entrega.',
  },
  motivation: {
    label: 'Por qué esta empresa',
    hint: SENTENCES,
    example: 'Quiero unirme a su equipo porque sus productos están hechos para durar.',
  },
  degree: { label: 'Tus estudios', example: 'Ingeniería Química' },
  school: { label: 'Centro o universidad', example: 'Universidad de Sevilla' },
  practice: {
    label: 'Unas prácticas o un proyecto, y qué aprendiste',
    hint: SENTENCES,
    example: 'En mis prácticas creé una herramienta que el equipo sigue usando.',
  },
  interview_date: 'Fecha de la entrevista',
  topic: { label: 'Un tema del que se habló', example: 'el nuevo almacén' },
  applied_date: 'Fecha de la candidatura',
  last_day: 'Último día de trabajo',
  person: { label: 'Persona recomendada', example: 'Álex Ruiz' },
  pronoun: { label: 'Pronombre', options: ['ella', 'él', 'neutro'] },
  context: { label: 'De qué conoces a la persona', example: 'en mis clases de química' },
  strengths: { label: 'Sus puntos fuertes', example: 'su curiosidad y su constancia' },
  work: 'Calidad del trabajo',
  team: 'Trabajo en equipo',
  lead: 'Iniciativa',
  example: {
    label: 'Un ejemplo de su trabajo',
    hint: SENTENCES,
    example: 'Su proyecto final fue el mejor del curso.',
  },
  invoice_number: { label: 'Número de factura', example: '2027-001' },
  service_date: { label: 'Fecha o periodo del servicio', example: 'marzo de 2027' },
  due_date: 'Fecha de vencimiento',
};

export const HEAD = `@sender **{{sender_name}}**
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@recipient {{company}}
{{contact}}
{{recipient_address}}

@date @right {{sender_city}}, {{date}}`;

export const GREETING = `{{greeting}}:`;

export const FOOT = `@closing Atentamente,

@signature {{sender_name}}`;

export const starters: StarterSet = {
  page: { layout: 'plain', typeface: 'sans' },
  labels,
  letters: {
    coverExperienced: {
      name: 'Carta de presentación (con experiencia)',
      text: `${HEAD}

@subject Asunto: candidatura al puesto de {{role}}

${GREETING}

Les escribo para presentar mi candidatura al puesto de {{role}} en {{company}}. Mi trayectoria en el ámbito de {{expertise}} me ha enseñado a responder de los resultados, fijar prioridades claras y colaborar con equipos muy distintos.

{{achievement}}

{{motivation}}

Me gustaría poner esta experiencia al servicio de su equipo. Adjunto mi currículum y quedo a su disposición para ampliar cualquier punto en una entrevista. Gracias por su atención.

${FOOT}`,
    },
    coverFirstJob: {
      name: 'Carta de presentación (primer empleo)',
      text: `${HEAD}

@subject Asunto: candidatura al puesto de {{role}}

${GREETING}

Me gustaría iniciar mi carrera profesional en {{company}} como {{role}}. Mis estudios de {{degree}} ({{school}}) me han dado una base sólida que deseo llevar a la práctica.

{{practice}}

{{motivation}}

Aprendo con rapidez, pregunto cuando algo no está claro y termino lo que empiezo. Adjunto mi currículum y agradecería la oportunidad de presentarme en una entrevista.

${FOOT}`,
    },
    thankYou: {
      name: 'Agradecimiento tras una entrevista',
      text: `${HEAD}

@subject Asunto: entrevista del {{interview_date}}

${GREETING}

Les agradezco el tiempo que me dedicaron en la entrevista para el puesto de {{role}}. Disfruté especialmente de la conversación sobre {{topic=los próximos retos}}, que me dio una idea clara del equipo y de sus objetivos.

El encuentro confirmó mi interés en incorporarme a {{company}}. Si necesitan referencias o muestras de mi trabajo, se las enviaré con mucho gusto.

Quedo a la espera de sus noticias.

${FOOT}`,
    },
    followUp: {
      name: 'Seguimiento de una candidatura',
      text: `${HEAD}

@subject Asunto: mi candidatura al puesto de {{role}}

${GREETING}

El {{applied_date}} presenté mi candidatura al puesto de {{role}} en {{company}}. Mantengo todo mi interés y quisiera saber en qué fase se encuentra el proceso de selección.

Si falta algún documento, se lo haré llegar de inmediato. También les agradecería que me indicaran cuándo prevén tomar una decisión.

Muchas gracias por su tiempo.

${FOOT}`,
    },
    resignation: {
      name: 'Carta de baja voluntaria',
      text: `${HEAD}

@subject Asunto: comunicación de baja voluntaria

${GREETING}

Por la presente les comunico mi decisión de causar baja voluntaria en mi puesto de {{role}} en {{company}}. Mi último día de trabajo será el {{last_day}}.

Les ruego que acusen recibo de esta carta y que preparen para esa fecha la liquidación y el certificado de empresa.

Agradezco la confianza recibida y colaboraré hasta entonces en el traspaso de mis tareas.

${FOOT}`,
    },
    reference: {
      name: 'Carta de recomendación',
      text: `${HEAD}

@subject Asunto: recomendación de {{person}}

{{greeting=A quien corresponda}}:

Me complace recomendar a {{person}}. He llegado a {{pronoun:conocerla|conocerlo|conocer a esta persona}} bien {{context=en nuestro trabajo en común}} y valoro especialmente {{strengths=su rigor y su buen criterio}}.

{{work}}Es {{pronoun:meticulosa|meticuloso|una persona meticulosa}} y cumple los plazos. Asimila con rapidez las ideas nuevas y no se rinde ante un problema difícil.

{{team}}Es fácil trabajar {{pronoun:con ella|con él|a su lado}}: escucha, comparte lo que sabe y acepta bien las críticas.

{{lead}}Cuando un grupo necesita orientación, asume la responsabilidad y lleva la tarea hasta el final.

{{example}}

Recomiendo a {{person}} sin reservas y quedo a su disposición para cualquier consulta.

${FOOT}`,
    },
    invoice: {
      name: 'Factura',
      text: `${HEAD}

@heading Factura n.º {{invoice_number}}

NIF del emisor: {{sender_tax}}
Fecha de la operación: {{service_date=la de esta factura}}

@items

Les ruego que abonen el total antes del {{due_date}} e indiquen el número de factura en el pago.

{{sender_bank}}

Gracias por su confianza.`,
    },
  },
};
