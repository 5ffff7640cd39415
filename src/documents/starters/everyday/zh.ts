import { toPerson, type EverydaySet } from '../starter';
import { CONTACT, FOOT, SENTENCES } from '../zh';

const HEAD = `@recipient {{company}}
{{recipient_address}}

{{greeting}}：

\u3000\u3000{{salutation=您好}}！`;

const END = `${FOOT}

${CONTACT}`;

export const starters: EverydaySet = {
  labels: {
    subject: { label: '标题', example: '关于维修暖气的函' },
    message: { label: '正文', hint: '也可以在生成信函后再写。' },
    contract: { label: '要终止的合同或服务', example: '宽带服务合同' },
    reference_no: '客户编号或订单号',
    end_date: { label: '终止日期', hint: '留空则为最早可终止之日。' },
    stop_debit: '停止自动扣款',
    no_offers: '拒收推销信息',
    purchase: { label: '商品或服务', example: 'W200 洗衣机' },
    purchase_date: '购买日期',
    problem: { label: '问题说明', hint: SENTENCES, example: '该机自首次使用起便一直漏水。' },
    remedy: { label: '您的要求', options: ['修理', '更换', '退款'] },
    reply_by: '处理期限',
    receipt: '附购物凭证',
    unpaid_invoice: { label: '未付账单编号', example: '2027-001' },
    invoiced_on: '该账单的日期',
    amount: '未付金额',
    pay_by: '付款期限',
    last_notice: '最后一次催告',
    period: { label: '年度', example: '2027年度' },
    fee: '会费',
    fee_by: '缴费期限',
    debit: '说明自动扣款',
  },
  letters: {
    general: {
      name: '信函',
      text: `@heading @center {{subject}}

${HEAD}

\u3000\u3000{{message}}

${END}`,
    },
    cancellation: {
      name: '解约通知书',
      text: `@heading @center 解约通知书

${HEAD}

\u3000\u3000本人决定自{{end_date=最早可终止之日}}起终止与贵方的{{contract}}，且不再续约，特此书面通知。

\u3000\u3000客户编号：{{reference_no}}

{{stop_debit}}\u3000\u3000自动扣款授权同时撤销，此后请勿再行扣款。

{{no_offers}}\u3000\u3000今后也请勿再向本人发送推销信息。

\u3000\u3000烦请书面确认收悉，并告知合同终止的具体日期。

${END}`,
    },
    complaint: {
      name: '投诉信',
      text: `@heading @center 投诉信

${HEAD}

\u3000\u3000本人于{{purchase_date}}在贵处购买的{{purchase}}存在以下问题。

\u3000\u3000{{problem}}

\u3000\u3000订单号：{{reference_no}}

\u3000\u3000请贵方于{{reply_by}}前{{remedy:免费修理|免费更换|全额退款}}。如逾期未获解决，本人保留向消费者协会或有关部门投诉的权利。

{{receipt}}\u3000\u3000随函附上购物凭证复印件。

${END}`,
    },
    paymentReminder: {
      name: '催款函',
      text: `@heading @center 催款函

${HEAD}

\u3000\u3000经核对，我方于{{invoiced_on}}开具的账单（编号{{unpaid_invoice}}）尚有**{{amount}}**未结清。请于**{{pay_by}}**前付款，并注明账单编号。

收款账户：{{sender_bank}}

{{last_notice}}\u3000\u3000本函为最后一次催告。如逾期仍未付款，我方保留依法追偿的权利。

\u3000\u3000如贵方已经付款，请忽略本函。感谢您的支持与配合。

${END}`,
    },
    feeNotice: {
      name: '会费缴纳通知',
      text: `@heading @center 会费缴纳通知

${toPerson(HEAD).replace('{{greeting}}', '{{greeting=尊敬的会员}}')}

\u3000\u3000感谢您一直以来对本会工作的支持。您本期（{{period}}）的会费为**{{fee}}**，请于**{{fee_by}}**前缴纳，并在附言中注明姓名。

收款账户：{{sender_bank}}

{{debit}}\u3000\u3000已办理自动扣款的会员无需另行缴费。

\u3000\u3000如您的地址或联系方式有变，请及时告知。

${END}`,
    },
  },
};
