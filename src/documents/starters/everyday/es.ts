import { FOOT, GREETING, HEAD, SENTENCES } from '../es';
import { toPerson, type EverydaySet } from '../starter';

export const starters: EverydaySet = {
  labels: {
    subject: { label: 'Asunto', example: 'reparación de la calefacción del 4.º B' },
    message: { label: 'Tu mensaje', hint: 'También puedes escribirlo después en la carta.' },
    contract: { label: 'Qué das de baja', example: 'contrato de telefonía' },
    reference_no: 'Número de cliente o de pedido',
    end_date: { label: 'Fecha de baja', hint: 'Déjala vacía para pedir la primera fecha posible.' },
    stop_debit: 'Anular la domiciliación',
    no_offers: 'Rechazar publicidad',
    purchase: { label: 'Producto o servicio', example: 'lavadora W 200' },
    purchase_date: 'Fecha de compra',
    problem: {
      label: 'Qué ha fallado',
      hint: SENTENCES,
      example: 'Pierde agua desde el primer lavado.',
    },
    remedy: { label: 'Qué solicitas', options: ['reparación', 'sustitución', 'reembolso'] },
    reply_by: 'Fecha límite',
    receipt: 'Adjunto el justificante',
    unpaid_invoice: { label: 'Número de la factura pendiente', example: '2027-001' },
    invoiced_on: 'Fecha de esa factura',
    amount: 'Importe pendiente',
    pay_by: 'Fecha límite de pago',
    last_notice: 'Es el último aviso',
    period: { label: 'Año o temporada', example: '2027' },
    fee: 'Cuota',
    fee_by: 'Fecha límite de pago',
    debit: 'Mencionar la domiciliación',
  },
  letters: {
    general: {
      name: 'Carta',
      text: `${HEAD}

@subject Asunto: {{subject}}

${GREETING}

{{message}}

${FOOT}`,
    },
    cancellation: {
      name: 'Solicitud de baja',
      text: `${HEAD}

@subject Asunto: baja de mi {{contract}}
Referencia: {{reference_no}}

${GREETING}

Por la presente comunico mi decisión de dar de baja mi {{contract}} y de que no se renueve. Fecha de efecto: {{end_date=la primera posible}}.

{{stop_debit}}A partir de esa fecha queda revocada la orden de domiciliación, por lo que no deberán emitirse más recibos.

{{no_offers}}Asimismo, me opongo al uso de mis datos con fines comerciales.

Agradeceré una confirmación por escrito de la baja y de la fecha en que se hará efectiva.

${FOOT}`,
    },
    complaint: {
      name: 'Reclamación',
      text: `${HEAD}

@subject Asunto: reclamación – {{purchase}}
Referencia: {{reference_no}}

${GREETING}

Por la presente formulo una reclamación relativa a mi compra del {{purchase_date}}.

{{problem}}

Por ello solicito {{remedy:la reparación sin coste alguno|la sustitución sin coste alguno|la devolución íntegra del importe}} a más tardar el {{reply_by}}. De no recibir respuesta, me reservo el derecho de acudir a los organismos de consumo.

{{receipt}}Adjunto copia del justificante de compra.

${FOOT}`,
    },
    paymentReminder: {
      name: 'Recordatorio de pago',
      text: `${HEAD}

@subject Asunto: factura n.º {{unpaid_invoice}} pendiente de pago

${GREETING}

Según mis registros, la factura del {{invoiced_on}} sigue pendiente. Ruego el abono de **{{amount}}** a más tardar el **{{pay_by}}**, con el número de factura como concepto.

{{sender_bank}}

{{last_notice}}Este es el último aviso. Pasada esa fecha, me reservo el derecho de reclamar la deuda y los intereses de demora por vía judicial.

Si el pago ya se ha efectuado, este aviso queda sin efecto. Muchas gracias.

${FOOT}`,
    },
    feeNotice: {
      name: 'Aviso de cuota',
      text: `${toPerson(HEAD)}

@subject Asunto: cuota de {{period}}

{{greeting=Estimado socio, estimada socia}}:

Gracias por formar parte de nuestra asociación. Su apoyo hace posible nuestra labor.

La cuota de {{period}} asciende a **{{fee}}**. Le rogamos que la abone a más tardar el **{{fee_by}}** e indique su nombre en el concepto.

{{sender_bank}}

{{debit}}Si tiene el pago domiciliado, no es necesario que haga nada.

Si han cambiado su dirección o sus datos bancarios, le agradeceremos que nos lo comunique.

${FOOT}`,
    },
  },
};
