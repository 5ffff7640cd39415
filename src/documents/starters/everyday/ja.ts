import { SENDER, SENTENCES } from '../ja';
import { toPerson, type EverydaySet } from '../starter';

const HEAD = `@date {{date}}

@recipient {{recipient_address}}
{{company}}
{{greeting}}

${SENDER}`;

export const starters: EverydaySet = {
  labels: {
    subject: { label: '件名', example: '給湯器の修理のお願い' },
    message: { label: '本文', hint: '手紙を作成してから書くこともできます。' },
    contract: { label: '解約する契約', example: 'インターネット回線契約' },
    reference_no: 'お客様番号・注文番号',
    end_date: { label: '解約希望日', hint: '空欄にすると、最短の日付での解約になります。' },
    stop_debit: '口座振替の停止を依頼する',
    no_offers: '案内の送付を断る',
    purchase: { label: '商品・サービス', example: '洗濯機 W200' },
    purchase_date: '購入日',
    problem: {
      label: '不具合の内容',
      hint: SENTENCES,
      example: '初回の使用時から水漏れが続いております。',
    },
    remedy: { label: '希望する対応', options: ['修理', '交換', '返金'] },
    reply_by: '回答期限',
    receipt: '領収書の写しを同封する',
    unpaid_invoice: { label: '未入金の請求書番号', example: '2027-001' },
    invoiced_on: 'その請求書の発行日',
    amount: '未入金額',
    pay_by: 'お支払期限',
    last_notice: '最終のご案内とする',
    period: { label: '年度', example: '2027年度' },
    fee: '会費',
    fee_by: '納入期限',
    debit: '口座振替について記載する',
  },
  letters: {
    general: {
      name: '手紙',
      text: `${HEAD}

@subject {{subject}}

拝啓\u3000{{salutation=時下}}、ますますご清祥のこととお慶び申し上げます。

\u3000{{message}}

@closing 敬具`,
    },
    cancellation: {
      name: '解約通知書',
      text: `${HEAD}

@subject 解約通知書

拝啓\u3000平素は大変お世話になっております。

\u3000このたび、下記の契約を解約いたしたく、ご通知申し上げます。お手数ですが、手続きの完了と契約終了日を書面にてお知らせください。

{{stop_debit}}\u3000契約終了後は、口座振替の停止をお願いいたします。

{{no_offers}}\u3000また、今後のご案内の送付はご遠慮申し上げます。

@closing 敬具

@center 記

契約内容：{{contract}}
お客様番号：{{reference_no}}
解約希望日：{{end_date=手続き可能な最短の日}}

@right 以上`,
    },
    complaint: {
      name: '苦情の申し入れ',
      text: `${HEAD}

@subject {{purchase}}の不具合について

前略\u3000{{purchase_date}}に貴社より購入いたしました{{purchase}}に、次のとおり不具合がございました。

\u3000{{problem}}

\u3000つきましては、{{reply_by}}までに{{remedy:無償で修理して|良品と交換して|代金を全額返金して}}いただきますようお願いいたします。

{{receipt}}\u3000なお、領収書の写しを同封いたします。

注文番号：{{reference_no}}

@closing 草々`,
    },
    paymentReminder: {
      name: 'お支払いのお願い',
      text: `${HEAD}

@subject お支払いのお願い

拝啓\u3000平素は格別のお引き立てを賜り、厚く御礼申し上げます。

\u3000さて、{{invoiced_on}}付でご請求いたしました代金につきまして、本日現在ご入金の確認ができておりません。ご確認のうえ、下記のとおりお支払いくださいますようお願い申し上げます。

{{last_notice}}\u3000期限までにご入金がない場合は、やむを得ず法的な手続きを検討いたしますので、ご承知おきください。

\u3000なお、本状と行き違いでお支払い済みの場合は、何とぞご容赦ください。

@closing 敬具

@center 記

請求書番号：{{unpaid_invoice}}
未入金額：{{amount}}
お支払期限：{{pay_by}}
お振込先：{{sender_bank}}

@right 以上`,
    },
    feeNotice: {
      name: '会費納入のお願い',
      text: `${toPerson(HEAD).replace('{{greeting}}', '{{greeting=会員各位}}')}

@subject {{period}}\u3000会費納入のお願い

拝啓\u3000平素は当会の活動にご理解とご協力を賜り、厚く御礼申し上げます。

\u3000さて、{{period}}の会費につきまして、下記のとおりご案内いたします。期限までに、会員ご本人のお名前でお振り込みくださいますようお願い申し上げます。

{{debit}}\u3000なお、口座振替をご利用の方は、お手続きの必要はございません。

@closing 敬具

@center 記

会費：{{fee}}
納入期限：{{fee_by}}
お振込先：{{sender_bank}}

@right 以上`,
    },
  },
};
