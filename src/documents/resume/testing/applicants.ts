import { bullets, doc } from '../../../testing/richText';
import { records } from './resumes';

/** A mid-career applicant with both Japanese documents filled in, newest entry first as the editor keeps them. */
export const japaneseApplicant = (more = {}, moreEntries = []) =>
  records(
    {
      language: 'ja',
      format: 'rirekisho',
      statedDate: '2026-04-10',
      motivation:
        '食品の法人営業として九年間、小売店の売場づくりを支えてきました。産地と直接つながる貴社の仕入れ方針に共感し、これまでの提案力を地方の生産者の販路拡大に活かしたいと考え、志望いたしました。',
      requests: '貴社の規定に従います。',
      selfPromotion:
        '売上データから仮説を立て、店舗と一緒に検証することを大切にしています。\n後輩四名の育成も担当しました。',
      personal: {
        fullName: '森川 彩乃',
        nameReading: 'もりかわ あやの',
        email: 'ayano@example.jp',
        phone: '090-1234-5678',
        postcode: '1540024',
        region: '東京都',
        city: '世田谷区',
        street: '三軒茶屋1丁目2-3 さくらハイツ201',
        addressReading: 'とうきょうと せたがやく さんげんぢゃや',
        birthDate: '1994-04-11',
        gender: '女',
        summary: doc(
          '食品卸とメーカーで九年間、法人営業を担当。現在は五名のチームを率いています。',
        ),
      },
      ...more,
    },
    [
      {
        title: '営業一課 主任',
        organisation: '株式会社あおば食品',
        startDate: '2023-04',
        current: true,
        description: doc(
          bullets('量販店十二社を担当し、売上を前年比118%に拡大', '五名のチームの育成'),
        ),
      },
      {
        title: '営業一課',
        organisation: '株式会社あおば食品',
        employerProfile: '事業内容：冷凍食品の製造・販売　従業員数：420名',
        startDate: '2019-05',
        endDate: '2023-03',
        description: doc(bullets('新規取引先を二十社開拓')),
      },
      {
        title: '法人営業部',
        organisation: 'みなと物産株式会社',
        employmentType: 'contract',
        startDate: '2017-04',
        endDate: '2019-04',
        leftAs: '契約期間満了により退社',
        description: doc('飲食店向けのルート営業'),
      },
      {
        section: 'education',
        title: '学士',
        fieldOfStudy: '経済学部 経営学科',
        organisation: '青葉学院大学',
        startDate: '2013-04',
        endDate: '2017-03',
      },
      {
        section: 'education',
        fieldOfStudy: '普通科',
        organisation: '東京都立若葉高等学校',
        startDate: '2010-04',
        endDate: '2013-03',
      },
      { section: 'skill', group: 'PC', title: 'Excel' },
      { section: 'skill', group: 'PC', title: 'Salesforce' },
      { section: 'language', title: '英語', test: 'TOEIC', score: '780', startDate: '2021-06' },
      { section: 'certification', title: '日商簿記検定2級', startDate: '2016-11' },
      { section: 'certification', title: '普通自動車第一種運転免許', startDate: '2013-08' },
      ...moreEntries,
    ],
  );

/** As many short jobs, one a month from 1980. */
export const manyJobs = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const month = `${1980 + Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
    return { organisation: `第${index + 1}商事`, startDate: month, endDate: month };
  });
