import type { StarterSet } from './starter';

export const SENTENCES = '文章で入力してください。ひとつの段落として印刷されます。';

const labels = {
  salutation: '時候の挨拶',
  expertise: { label: '経験のある分野', example: '生産管理' },
  achievement: {
    label: '主な実績',
    hint: SENTENCES,
    example: '現職では、納期を一年で三割短縮いたしました。',
  },
  motivation: {
    label: '志望動機',
    hint: SENTENCES,
    example: '長く使える製品づくりに共感し、貴社を志望いたしました。',
  },
  degree: { label: '専攻', example: '応用化学' },
  school: { label: '学校名', example: '東西大学' },
  practice: {
    label: '学生時代に取り組んだこと',
    hint: SENTENCES,
    example: 'インターンシップでは、現在も使われている集計ツールを作成いたしました。',
  },
  interview_date: '面接日',
  topic: { label: '面接で印象に残った話題', example: '新しい物流拠点' },
  applied_date: '応募日',
  last_day: '退職日',
  person: { label: '推薦する方の氏名', example: '山田 薫' },
  pronoun: { label: '本文での呼び方', options: ['彼女', '彼', '同氏'] },
  context: { label: 'その方を知った経緯', example: '三年間の研究指導' },
  strengths: { label: 'その方の長所', example: '探究心と粘り強さ' },
  work: '仕事・学業の質',
  team: '協調性',
  lead: 'リーダーシップ',
  example: {
    label: '具体的なエピソード',
    hint: SENTENCES,
    example: '卒業研究は学年で最も優れたものでした。',
  },
  invoice_number: { label: '請求書番号', example: '2027-001' },
  service_date: { label: '取引日・期間', example: '2027年3月' },
  due_date: 'お支払期限',
};

export const SENDER = `@sender {{sender_address}}
{{sender_name}}
{{sender_phone}}
{{sender_email}}`;

const HEAD = `@date {{date}}

@recipient {{company}}
{{greeting=採用ご担当者 様}}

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

\u3000{{person}}氏を、ここに推薦いたします。私は{{context=ともに取り組んだ活動}}を通じて{{pronoun}}をよく知っており、その{{strengths=誠実さと的確な判断力}}を高く評価しております。

{{work}}\u3000{{pronoun}}は何事にも丁寧に取り組み、期限を確実に守ります。新しい事柄の理解も早く、難しい課題にも粘り強く向き合います。

{{team}}\u3000また、人の話によく耳を傾け、助言を素直に受け止めるため、周囲から厚い信頼を得ております。

{{lead}}\u3000集団の中では進んで責任を引き受け、最後までやり遂げます。

\u3000{{example}}

\u3000{{pronoun}}が新たな場でも必ずや力を発揮するものと確信しております。ご高配を賜りますよう、よろしくお願い申し上げます。

@closing 敬具`,
    },
    invoice: {
      name: '請求書',
      text: `@date {{date}}
請求書番号：{{invoice_number}}

@recipient {{recipient_address}}
{{company}} 御中

${SENDER}
登録番号：{{sender_tax}}

@subject 請求書

平素より格別のお引き立てを賜り、厚く御礼申し上げます。下記のとおりご請求申し上げます。

**ご請求金額（税込）\u3000{{item_total}}**
取引日：{{service_date=発行日と同じ}}

@items

お支払期限：{{due_date}}
お振込先：{{sender_bank}}

恐れ入りますが、振込手数料は貴社にてご負担くださいますようお願いいたします。`,
    },
  },
};
