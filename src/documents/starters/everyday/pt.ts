import { FOOT, GREETING, HEAD, SENTENCES } from '../pt';
import { toPerson, type EverydaySet } from '../starter';

export const starters: EverydaySet = {
  labels: {
    subject: { label: 'Assunto', example: 'conserto do aquecedor do apartamento 4' },
    message: { label: 'Sua mensagem', hint: 'Você também pode escrevê-la depois, na carta.' },
    contract: { label: 'O que você quer cancelar', example: 'plano de internet' },
    reference_no: 'Número do cliente ou do pedido',
    end_date: { label: 'Data de término', hint: 'Deixe em branco para a primeira data possível.' },
    stop_debit: 'Encerrar o débito automático',
    no_offers: 'Recusar ofertas',
    purchase: { label: 'Produto ou serviço', example: 'lavadora W 200' },
    purchase_date: 'Data da compra',
    problem: {
      label: 'Qual é o problema',
      hint: SENTENCES,
      example: 'O aparelho vaza desde a primeira lavagem.',
    },
    remedy: { label: 'O que você pede', options: ['conserto', 'troca', 'reembolso'] },
    reply_by: 'Prazo',
    receipt: 'Nota fiscal anexa',
    unpaid_invoice: { label: 'Número da fatura em aberto', example: '2027-001' },
    invoiced_on: 'Data dessa fatura',
    amount: 'Valor em aberto',
    pay_by: 'Pagar até',
    last_notice: 'É o último aviso',
    period: { label: 'Ano ou temporada', example: '2027' },
    fee: 'Anuidade',
    fee_by: 'Pagar até',
    debit: 'Mencionar o débito automático',
  },
  letters: {
    general: {
      name: 'Carta',
      text: `${HEAD}

@subject Assunto: {{subject}}

${GREETING}

{{message}}

${FOOT}`,
    },
    cancellation: {
      name: 'Pedido de cancelamento',
      text: `${HEAD}

@subject Assunto: cancelamento de {{contract}}
Referência: {{reference_no}}

${GREETING}

Venho solicitar o cancelamento do contrato acima, sem renovação. Data de término: {{end_date=a primeira possível}}.

{{stop_debit}}A partir dessa data, fica revogada a autorização de débito automático.

{{no_offers}}Peço também que meus dados não sejam usados para o envio de ofertas.

Solicito a confirmação por escrito, com o número de protocolo e a data de encerramento.

${FOOT}`,
    },
    complaint: {
      name: 'Reclamação',
      text: `${HEAD}

@subject Assunto: reclamação – {{purchase}}
Referência: {{reference_no}}

${GREETING}

Venho registrar uma reclamação sobre a compra que fiz em {{purchase_date}}.

{{problem}}

Diante disso, solicito {{remedy:o conserto sem custo|a troca sem custo|a devolução integral do valor pago}} até {{reply_by}}. Se não houver solução, poderei recorrer aos órgãos de defesa do consumidor.

{{receipt}}Segue anexa uma cópia da nota fiscal.

${FOOT}`,
    },
    paymentReminder: {
      name: 'Lembrete de pagamento',
      text: `${HEAD}

@subject Assunto: fatura nº {{unpaid_invoice}} em aberto

${GREETING}

Até o momento, não identifiquei a quitação da fatura de {{invoiced_on}}. Peço a gentileza de pagar o valor de **{{amount}}** até **{{pay_by}}**, com a indicação do número da fatura.

{{sender_bank}}

{{last_notice}}Este é o último aviso. Após essa data, poderei adotar as medidas de cobrança cabíveis.

Caso o pagamento já tenha sido feito, por favor desconsidere esta carta.

${FOOT}`,
    },
    feeNotice: {
      name: 'Aviso de anuidade',
      text: `${toPerson(HEAD)}

@subject Assunto: anuidade de {{period}}

{{greeting=Prezado(a) associado(a)}},

Agradecemos por fazer parte da nossa associação. Seu apoio torna o nosso trabalho possível.

A anuidade de {{period}} é de **{{fee}}**. Pedimos que o pagamento seja feito até **{{fee_by}}**, identificado com o seu nome.

{{sender_bank}}

{{debit}}Se você optou pelo débito automático, não precisa fazer nada.

Caso seu endereço ou outros dados tenham mudado, por favor nos avise.

${FOOT}`,
    },
  },
};
