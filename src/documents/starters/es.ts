import { invoiceTable, type StarterSet } from './starter';

const labels = {
  salutation: 'Saludo',
  expertise: 'Tu especialidad',
  achievement: 'Un logro del que te enorgulleces',
  motivation: 'Por qué esta empresa',
  degree: 'Tus estudios',
  school: 'Centro o universidad',
  practice: 'Unas prácticas o un proyecto, y qué aprendiste',
  interview_date: 'Fecha de la entrevista',
  topic: 'Un tema del que se habló',
  applied_date: 'Fecha de la candidatura',
  last_day: 'Último día de trabajo',
  person: 'Persona recomendada',
  period: 'Tiempo de trabajo en común',
  strengths: 'Sus puntos fuertes',
  example: 'Un ejemplo de su trabajo',
  invoice_number: 'Número de factura',
  service_date: 'Fecha o periodo del servicio',
  tax_id: 'Tu NIF',
  item: 'Concepto',
  quantity: 'Cantidad',
  amount: 'Importe',
  subtotal: 'Base imponible',
  tax_rate: 'Tipo de IVA',
  tax: 'IVA',
  total: 'Total',
  due_date: 'Fecha de vencimiento',
  payment: 'Datos de pago',
};

const HEAD = `@sender **{{sender_name}}**
{{sender_address}}
{{sender_phone}} · {{sender_email}}

@recipient {{company}}
{{contact}}
{{recipient_address}}

@date @right {{sender_city}}, {{date}}`;

const GREETING = `{{salutation=Estimados señores}}:`;

const FOOT = `@closing Atentamente,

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

{{salutation=A quien corresponda}}:

Me complace recomendar a {{person}}, con quien trabajé durante {{period}}. En ese tiempo destacó por {{strengths=su rigor y su buen criterio}}.

{{example}}

Volvería a trabajar con {{person}} sin dudarlo y hago esta recomendación sin reservas. Quedo a su disposición para cualquier consulta.

${FOOT}`,
    },
    invoice: {
      name: 'Factura',
      text: `${HEAD}

@heading Factura n.º {{invoice_number}}

NIF del emisor: {{tax_id}}
Fecha de la operación: {{service_date=la de esta factura}}

${invoiceTable(labels)}

Les ruego que abonen el total antes del {{due_date}} e indiquen el número de factura en el pago.

{{payment}}

Gracias por su confianza.`,
    },
  },
};
