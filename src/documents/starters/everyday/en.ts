import { FOOT, HEAD, SENTENCES } from '../en';
import { toPerson, type EverydaySet } from '../starter';

export const starters: EverydaySet = {
  labels: {
    subject: { label: 'Subject', example: 'Repair of the heating in apartment 4' },
    message: { label: 'Your message', hint: 'You can also write it in the letter afterwards.' },
    contract: { label: 'What you are canceling', example: 'gym membership' },
    reference_no: 'Customer or order number',
    end_date: { label: 'End date', hint: 'Leave it empty for the earliest possible date.' },
    stop_debit: 'Stop automatic payments',
    no_offers: 'Ask for no more offers',
    purchase: { label: 'Product or service', example: 'washing machine' },
    purchase_date: 'Date of purchase',
    problem: {
      label: 'What is wrong',
      hint: SENTENCES,
      example: 'It has leaked since the first wash.',
    },
    remedy: { label: 'What you ask for', options: ['repair', 'replacement', 'refund'] },
    reply_by: 'Deadline',
    receipt: 'A receipt is enclosed',
    unpaid_invoice: { label: 'Number of the unpaid invoice', example: '2027-001' },
    invoiced_on: 'Date of that invoice',
    amount: 'Amount due',
    pay_by: 'Pay by',
    last_notice: 'This is the last reminder',
    period: { label: 'Year or season', example: '2027' },
    fee: 'Fee',
    fee_by: 'Pay by',
    debit: 'Mention automatic payment',
  },
  letters: {
    general: {
      name: 'Letter',
      text: `${HEAD}

@subject {{subject}}

{{greeting}},

{{message}}

${FOOT}`,
    },
    cancellation: {
      name: 'Cancellation',
      text: `${HEAD}

@subject Cancellation of my {{contract}}
Reference: {{reference_no}}

{{greeting}},

I am writing to cancel my {{contract}} as of {{end_date=the earliest possible date}}. Please do not renew it.

{{stop_debit}}My authorization for automatic payments ends with the contract. Please take no further payments after that.

{{no_offers}}Please do not contact me with offers to stay or return.

Please confirm in writing that you have received this notice, and state the date on which the contract ends.

${FOOT}`,
    },
    complaint: {
      name: 'Complaint',
      text: `${HEAD}

@subject Complaint about the {{purchase}}
Reference: {{reference_no}}

{{greeting}},

I am writing about a problem with the {{purchase}} that I bought from you on {{purchase_date}}.

{{problem}}

Please {{remedy:put this right at no cost to me|provide a replacement at no cost to me|refund the full price}} by {{reply_by}}. If that is not possible, let me know in writing what you propose instead.

{{receipt}}A copy of my receipt is enclosed.

${FOOT}`,
    },
    paymentReminder: {
      name: 'Payment reminder',
      text: `${HEAD}

@subject Payment reminder for invoice {{unpaid_invoice}}

{{greeting}},

According to my records, invoice {{unpaid_invoice}} of {{invoiced_on}} is still open. Please pay the outstanding **{{amount}}** by **{{pay_by}}** and quote the invoice number.

{{sender_bank}}

{{last_notice}}This is my last reminder. If payment does not arrive by that date, I may take further steps to collect it.

If you have paid in the meantime, please accept my thanks and disregard this letter. If you have a question about the invoice, do get in touch.

${FOOT}`,
    },
    feeNotice: {
      name: 'Membership fee notice',
      text: `${toPerson(HEAD)}

@subject Your membership fee for {{period}}

{{greeting=Dear member}},

Thank you for being a member. Your support makes our work possible.

Your fee for {{period}} is **{{fee}}**. Please pay it by **{{fee_by}}**, with your name as the reference.

{{sender_bank}}

{{debit}}If you have set up automatic payment, there is nothing for you to do.

Please let us know if your address or other details have changed.

${FOOT}`,
    },
  },
};
