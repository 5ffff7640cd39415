import { invoiceTable, type StarterSet } from './starter';

const labels = {
  salutation: '時候の挨拶',
  expertise: '経験のある分野',
  achievement: '主な実績',
  motivation: '志望動機',
  degree: '専攻',
  school: '学校名',
  practice: '学生時代に取り組んだこと',
  interview_date: '面接日',
  topic: '面接で印象に残った話題',
  applied_date: '応募日',
  last_day: '退職日',
  person: '推薦する方の氏名',
  period: '一緒に働いた期間',
  strengths: 'その方の長所',
  example: '具体的なエピソード',
  invoice_number: '請求書番号',
  service_date: '取引日・期間',
  tax_id: '登録番号',
  item: '品目',
  quantity: '数量',
  amount: '金額',
  subtotal: '小計',
  tax_rate: '税率',
  tax: '消費税',
  total: '合計',
  due_date: 'お支払期限',
  payment: 'お振込先',
};

const SENDER = `@sender {{sender_address}}
{{sender_name}}
{{sender_phone}}
{{sender_email}}`;

const HEAD = `@date {{date}}

@recipient {{company}}
{{contact=採用ご担当者}} 様

${SENDER}`;

const GREETING = `拝啓\u3000{{salutation=時下}}、貴社ますますご清栄のこととお慶び申し上げます。`;

const ENCLOSURES = `@center 記

@center 履歴書\u30001通`;

export const starters: StarterSet = {
  page: { layout: 'japanese', typeface: 'serif' },
  labels,
  letters: {
    coverExperienced: {
      name: '送付状（中途採用）',
      text: `${HEAD}

@subject 応募書類の送付につきまして

${GREETING}

\u3000このたび、貴社の{{role}}の求人を拝見し、応募書類をお送りいたします。私はこれまで{{expertise}}の分野で経験を重ね、周囲と連携しながら責任を持って業務に取り組んでまいりました。

\u3000{{achievement}}

\u3000{{motivation}}

\u3000ご検討のうえ、ぜひ面接の機会を賜りますよう、よろしくお願い申し上げます。

@closing 敬具

${ENCLOSURES}
職務経歴書\u30001通

@right 以上`,
    },
    coverFirstJob: {
      name: '送付状（新卒）',
      text: `${HEAD}

@subject 応募書類の送付につきまして

${GREETING}

\u3000{{school}}で{{degree}}を専攻しております{{sender_name}}と申します。このたび、貴社の{{role}}の募集に応募いたしたく、下記の書類をお送りいたします。

\u3000{{practice}}

\u3000{{motivation}}

\u3000ご多忙のところ恐縮ですが、ぜひ面接の機会を賜りますよう、よろしくお願い申し上げます。

@closing 敬具

${ENCLOSURES}

@right 以上`,
    },
    thankYou: {
      name: '面接のお礼状',
      text: `${HEAD}

@subject 面接のお礼

${GREETING}

\u3000{{interview_date}}は、{{role}}の面接に貴重なお時間を割いていただき、誠にありがとうございました。{{topic=今後の業務}}について詳しく伺い、貴社で働きたいという思いがいっそう強くなりました。

\u3000ご縁をいただけましたら、一日も早く貢献できるよう努めてまいります。

\u3000末筆ながら、貴社のますますのご発展をお祈り申し上げます。

@closing 敬具`,
    },
    followUp: {
      name: '選考状況のお伺い',
      text: `${HEAD}

@subject 選考状況についてのお伺い

${GREETING}

\u3000{{applied_date}}に{{role}}の求人へ応募いたしました{{sender_name}}と申します。その後の選考状況につきましてお伺いしたく、ご連絡いたしました。

\u3000差し支えなければ、結果をお知らせいただける時期の目安をご教示いただけますと幸いです。書類に不足がございましたら、すぐにお送りいたします。

\u3000本状と行き違いでご連絡をいただいておりましたら、何卒ご容赦ください。

@closing 敬具`,
    },
    resignation: {
      name: '退職届',
      text: `@date {{date}}

@recipient {{company}}
{{contact=代表取締役社長}} 殿

@sender {{sender_name}}

@subject 退職届

@right 私儀

\u3000このたび、一身上の都合により、勝手ながら{{last_day}}をもって退職いたします。

@closing 以上`,
    },
    reference: {
      name: '推薦状',
      text: `${HEAD}

@subject 推薦状

${GREETING}

\u3000{{person}}氏を、ここに推薦いたします。私は{{period}}にわたり同氏と業務をともにし、その{{strengths=誠実な仕事ぶりと的確な判断力}}を高く評価してまいりました。

\u3000{{example}}

\u3000同氏は貴社におかれましても必ずや力を発揮するものと確信しております。ご高配を賜りますよう、よろしくお願い申し上げます。

@closing 敬具`,
    },
    invoice: {
      name: '請求書',
      text: `@date {{date}}
請求書番号：{{invoice_number}}

@recipient {{recipient_address}}
{{company}} 御中

${SENDER}
登録番号：{{tax_id}}

@subject 請求書

平素より格別のお引き立てを賜り、厚く御礼申し上げます。下記のとおりご請求申し上げます。

**ご請求金額（税込）\u3000{{total}}**
取引日：{{service_date=発行日と同じ}}

${invoiceTable(labels)}

お支払期限：{{due_date}}
お振込先：{{payment}}

恐れ入りますが、振込手数料は貴社にてご負担くださいますようお願いいたします。`,
    },
  },
};
