import { bullets, doc, marked, p } from '../../../testing/richText';
import { visibleText } from '../japanese/form';
import { visibleResume } from '../visible';

/** The first two arguments of `resumeDocument`, from as few fields as a test cares about. */
export function records({ personal, ...resume }: any = {}, entries: any[] = []): [any, any[]] {
  return [
    {
      id: 'resume',
      title: 'Test',
      targetPosition: '',
      theme: 'classic',
      paperSize: 'a4',
      createdAt: '2026-01-01T00:00:00.000Z',
      ...Object.fromEntries(Object.entries(resume).filter(([, value]) => value !== undefined)),
      personal: {
        fullName: '',
        headline: '',
        email: '',
        phone: '',
        city: '',
        website: '',
        ...personal,
      },
    },
    entries.map((entry, order) => ({
      id: `entry-${order}`,
      resumeId: 'resume',
      order,
      section: 'experience',
      title: '',
      current: false,
      ...entry,
    })),
  ];
}

const skills = (group, titles, level?) =>
  titles.map(title => ({ section: 'skill', group, title, level }));

export const english = (more = {}) =>
  records(
    {
      language: 'en',
      personal: {
        fullName: 'Amara Whitfield',
        headline: 'Staff Software Engineer',
        email: 'amara@example.com',
        phone: '+1 312 555 0147',
        city: 'Chicago',
        region: 'IL',
        links: [{ label: 'GitHub', url: 'https://github.com/example' }],
        summary: doc(
          p(
            'Engineer with nine years in payments and logistics. I lead small teams that make ',
            marked('slow, fragile systems', 'bold'),
            ' fast and boring, and I write down how.',
          ),
        ),
      },
      ...more,
    },
    [
      {
        title: 'Staff Engineer',
        organisation: 'Northwind Freight',
        location: 'Chicago, IL',
        startDate: '2023-04',
        current: true,
        description: doc(
          bullets(
            'Led the rewrite of the pricing engine, cutting quote time from 4 s to 180 ms for 12,000 daily shippers',
            'Set up the design review that six teams now use, and mentored four engineers to senior',
          ),
        ),
      },
      {
        title: 'Senior Engineer',
        organisation: 'Northwind Freight',
        startDate: '2020-09',
        endDate: '2023-03',
        description: doc(
          bullets(
            'Moved 40 services to Kubernetes with no customer downtime',
            'Halved the on-call load in one year',
          ),
        ),
      },
      {
        title: 'Software Engineer',
        organisation: 'Lakeshore Pay',
        location: 'Remote',
        employmentType: 'fullTime',
        startDate: '2017-06',
        endDate: '2020-08',
        description: doc(
          'Third engineer at a card processor for small shops.',
          bullets('Built the ledger that reconciles $2 billion a year'),
        ),
      },
      {
        section: 'education',
        title: 'B.S.',
        fieldOfStudy: 'Computer Science',
        organisation: 'University of Illinois',
        location: 'Urbana',
        grade: '3.8 / 4.0',
        startDate: '2013',
        endDate: '2017',
      },
      ...skills('Programming', ['Go', 'TypeScript', 'Python', 'SQL']),
      ...skills('Platform', ['PostgreSQL', 'Kafka', 'Kubernetes', 'Terraform', 'AWS']),
      { section: 'language', title: 'English', level: 'native' },
      { section: 'language', title: 'Spanish', level: 'fluent', cefr: 'C1' },
      {
        section: 'project',
        title: 'Tallybook',
        role: 'Maintainer',
        url: 'https://example.org/tallybook',
        startDate: '2021',
        current: true,
        technologies: ['Go', 'SQLite'],
        description: doc('An open-source ledger library used by 300 companies.'),
      },
      {
        section: 'certification',
        title: 'Solutions Architect, Professional',
        organisation: 'Amazon Web Services',
        startDate: '2024-02',
        endDate: '2027-02',
        credentialId: 'AWS-20417',
      },
    ],
  );

export const german = (more = {}) =>
  records(
    {
      language: 'de',
      personal: {
        fullName: 'Jördis Weißmüller',
        headline: 'Projektleiterin Anlagenbau',
        email: 'j.weissmueller@example.de',
        phone: '+49 (0)30 1234567',
        street: 'Große Hamburger Straße 12',
        postcode: '10115',
        city: 'Berlin',
        birthDate: '1990-11-03',
        birthPlace: 'Lübeck',
        nationality: 'deutsch',
      },
      ...more,
    },
    [
      {
        title: 'Projektleiterin',
        organisation: 'Spreewerk Anlagentechnik GmbH',
        location: 'Berlin',
        startDate: '2021-03',
        current: true,
        description: doc(
          bullets(
            'Verantwortung für drei Großprojekte mit einem Gesamtvolumen von 14 Mio. €',
            'Führung von zwölf Fachkräften aus Konstruktion, Einkauf und Inbetriebnahme',
          ),
        ),
      },
      {
        title: 'Konstrukteurin',
        organisation: 'Hanse Fördertechnik AG',
        location: 'Hamburg',
        employmentType: 'partTime',
        startDate: '2016-10',
        endDate: '2021-02',
        description: doc(bullets('Auslegung von Förderanlagen')),
      },
      {
        section: 'education',
        title: 'M. Sc.',
        fieldOfStudy: 'Maschinenbau',
        organisation: 'Technische Universität Dresden',
        grade: '1,4',
        startDate: '2014-10',
        endDate: '2016-09',
      },
      ...skills('Konstruktion', ['CATIA', 'SolidWorks', 'FEM'], 4),
      ...skills('Methoden', ['Scrum'], 3),
      { section: 'language', title: 'Deutsch', level: 'native' },
      {
        section: 'language',
        title: 'Englisch',
        level: 'fluent',
        cefr: 'C1',
        test: 'IELTS',
        score: '7.5',
      },
    ],
  );

export const japanese = (more = {}) =>
  records(
    {
      language: 'ja',
      personal: {
        fullName: '高田 美咲',
        nameReading: 'たかだ みさき',
        headline: 'バックエンドエンジニア',
        email: 'misaki@example.jp',
        phone: '090-1234-5678',
        postcode: '107-0062',
        region: '東京都',
        city: '港区南青山',
        birthDate: '1994-07-21',
        summary: doc(
          '決済と物流の分野で八年間、大規模なシステムの設計と運用を担当してきました。日本国内と海外のチームをつなぐ役割を得意としています。',
        ),
      },
      ...more,
    },
    [
      {
        title: 'テックリード',
        organisation: '株式会社西長野システム',
        location: '長野',
        employmentType: 'fullTime',
        startDate: '2021-10',
        endDate: '2025-12',
        description: doc(
          p('担当：', marked('設計 API', 'bold')),
          bullets('決済基盤を刷新し、応答時間を六割短縮', '八名のチームの育成と評価'),
        ),
      },
      {
        section: 'education',
        title: '修士',
        fieldOfStudy: '情報工学',
        organisation: '青山工科大学',
        startDate: '2025-04',
        endDate: '2027-03',
        endExpected: true,
      },
      ...skills('開発', ['Java', 'Kotlin', 'データベース設計']),
      { section: 'language', title: '日本語', level: 'native' },
      { section: 'language', title: '英語', test: 'TOEIC', score: '880' },
      {
        section: 'certification',
        title: '応用情報技術者',
        organisation: '情報処理推進機構',
        startDate: '2019-06',
      },
    ],
  );

export const chinese = (more = {}) =>
  records(
    {
      language: 'zh',
      personal: {
        fullName: '陈思远',
        headline: '高级产品经理',
        email: 'siyuan@example.cn',
        phone: '138-0000-0000',
        city: '上海',
        summary: doc('七年互联网产品经验，擅长把复杂流程做得直观易用，是团队的骨干。'),
      },
      ...more,
    },
    [
      {
        title: '产品负责人',
        organisation: '长风科技有限公司',
        location: '杭州',
        startDate: '2020-05',
        current: true,
        description: doc(bullets('主导会员体系改版，续费率提升三成', '带领六人团队')),
      },
      {
        section: 'education',
        title: '本科',
        fieldOfStudy: '工业设计',
        organisation: '西湖理工大学',
        startDate: '2014-09',
        endDate: '2018-06',
      },
      ...skills('产品', ['需求分析', '数据分析', 'Figma'], 5),
      { section: 'language', title: '中文', level: 'native' },
    ],
  );

export const textOf = ([resume, entries]: [any, any[]], interfaceLanguage: any = 'en') =>
  visibleText(visibleResume(resume, entries, interfaceLanguage));
