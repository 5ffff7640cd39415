import { records } from '../../../../documents/resume/testing/resumes';
import { bullets, doc, marked, p } from '../../../../testing/richText';

// One career in each language. The texts of a line are parted by bars, in the order that `careerIn` takes them.
const TEXTS = {
  en: `Nadia Okonkwo-Reyes|Operations Manager|+1 312 555 0147|18 Alder Street|60614|Chicago|Accra|Ghanaian
    I have run warehouses for eleven years, and I like to leave a team |calmer than I found it|, with its numbers in plain view of everyone.
    Head of Fulfilment|Shift Supervisor|Harbourline Foods|Joliet|Stock Clerk|Pennywhistle|Dayton
    Opened a second site of 14,000 pallet places three weeks early, and trained its first sixty staff together with the union|Cut picking errors from 2.1 % to 0.4 %|Planned the night shift|A family firm that sells toys by mail.|Counted stock every quarter
    MBA|Supply Chain Management|Lakeview University|Evanston|Bachelor of Arts|History|Tamarack College|3.7 / 4.0
    Methods|Lean|Demand planning|Software|SAP|Excel|English|French|Dock Planner|Initiator|A board that gives each lorry its gate.|Certified in Logistics|Freight Institute
    Mentor|Second Start|Helped eight adults back into work|Manager of the Year|Midwest Grocers|Rowing|Chess`,
  de: `Jördis Weißmüller|Projektleiterin Anlagenbau|+49 30 1234567|Große Gasse 12|10115|Berlin|Lübeck|deutsch
    Seit elf Jahren plane ich Förderanlagen und übergebe sie |pünktlich und im Budget|, vom ersten Entwurf bis zur Abnahme beim Kunden.
    Projektleiterin|Konstrukteurin|Spreewerk Anlagentechnik GmbH|Potsdam|Technische Zeichnerin|Hansetakt|Wismar
    Verantwortung für drei Großprojekte mit einem Gesamtvolumen von 14 Millionen Euro und Führung von zwölf Fachkräften aus der Konstruktion|Senkung der Nacharbeit um ein Drittel|Auslegung von Rollenbahnen|Ein Familienbetrieb für den Schiffbau.|Pflege der Zeichnungen
    M. Sc.|Maschinenbau|Technische Universität Dresden|Dresden|Bachelor of Engineering|Mechatronik|Hochschule Stralsund|1,4
    Methoden|Scrum|Kostenrechnung|Software|CATIA|Excel|Deutsch|Englisch|Hallenplaner|Initiatorin|Ein Werkzeug, das Wege in der Halle verkürzt.|Schweißaufsicht|Verband für Fügetechnik
    Mentorin|Neustart e. V.|Begleitung von acht Auszubildenden|Ingenieurpreis Nord|Handelskammer Lübeck|Rudern|Schach`,
  es: `Lucía Ferrer Ibáñez|Responsable de compras|+34 612 345 678|Calle del Olmo 8|46001|Valencia|Teruel|española
    Llevo once años negociando con proveedores y me gusta dejar |las cuentas claras|, tanto para la dirección como para el almacén.
    Jefa de compras|Técnica de aprovisionamiento|Conservas Albufera S.L.|Sagunto|Auxiliar administrativa|Papelona|Alzira
    Renegocié los contratos de cuarenta proveedores y reduje el gasto anual en un doce por ciento sin cambiar la calidad de los envases|Implanté un portal de pedidos|Planifiqué la campaña de verano|Una empresa familiar de material escolar.|Llevé el inventario trimestral
    Máster|Logística|Universidad de Zaragoza|Zaragoza|Grado|Economía|Universitat Jaume I|8,4
    Métodos|Negociación|Previsión de la demanda|Programas|SAP|Excel|Español|Inglés|Muelle Libre|Promotora|Un panel que asigna un muelle a cada camión.|Comercio exterior|Cámara de Valencia
    Mentora|Fundación Reinicia|Acompañé a ocho personas en su búsqueda de empleo|Premio a la Gestión|Asociación de Conserveros|Remo|Ajedrez`,
  fr: `Maëlle Le Goff|Responsable logistique|+33 6 12 34 56 78|8 rue des Ormes|35000|Rennes|Quimper|française
    Depuis onze ans, je dirige des entrepôts et j’aime laisser |des équipes sereines|, avec des chiffres que chacun peut consulter.
    Directrice d’entrepôt|Cheffe d’équipe|Biscuiterie du Ponant|Vitré|Magasinière|Jouvelle|Lorient
    Ouverture d’un second site de 14 000 emplacements avec trois semaines d’avance, et formation de ses soixante premiers salariés|Baisse des erreurs de préparation|Organisation de l’équipe de nuit|Une entreprise familiale de vente de jouets.|Inventaire trimestriel
    Master|Logistique|Université de Nantes|Nantes|Licence|Histoire|Institut catholique de Vannes|Mention bien
    Méthodes|Lean|Prévision des ventes|Logiciels|SAP|Excel|Français|Anglais|Quai Libre|Initiatrice|Un tableau qui attribue un quai à chaque camion.|Transport de marchandises|Chambre de commerce
    Marraine|Nouveau Départ|Accompagnement de huit adultes vers l’emploi|Trophée de la logistique|Région Bretagne|Aviron|Échecs`,
  pt: `Inês Carvalho da Mota|Gerente de operações|+55 11 91234-5678|Rua das Acácias 18|01310-100|São Paulo|Santos|brasileira
    Há onze anos dirijo centros de distribuição e gosto de deixar |equipes tranquilas|, com os números à vista de todos.
    Gerente de logística|Supervisora de turno|Alimentos Boa Safra Ltda.|Jundiaí|Auxiliar de estoque|Brincalar|Sorocaba
    Abri um segundo centro com 14 mil posições três semanas antes do prazo e treinei os seus primeiros sessenta funcionários|Reduzi os erros de separação|Planejei o turno da noite|Uma empresa familiar que vende brinquedos.|Fiz o inventário trimestral
    Mestrado|Logística|Universidade de Campinas|Campinas|Bacharelado|Administração|Faculdade do Litoral|8,7
    Métodos|Lean|Previsão de demanda|Programas|SAP|Excel|Português|Inglês|Doca Livre|Idealizadora|Um painel que dá a cada caminhão a sua doca.|Gestão de estoques|Instituto do Frete
    Mentora|Recomeço|Ajudei oito adultos a voltar ao trabalho|Prêmio de Gestão|Associação Paulista de Atacadistas|Remo|Xadrez`,
  ja: `高田 美咲|物流マネージャー|090-1234-5678|南青山1-2-3|107-0062|港区|長野|日本
    十一年間、物流センターの運営を担当してきました。|数字を全員で共有する|ことを大切にし、落ち着いて働けるチームをつくります。
    センター長|シフトリーダー|株式会社みなと食品|川崎|在庫管理担当|ひばり堂|松本
    一万四千パレットの第二拠点を予定より三週間早く立ち上げ、最初の六十名の採用と教育を現場の責任者とともに行った|誤出荷を五分の一に削減|夜勤の人員計画を作成|玩具を通信販売する会社です。|四半期ごとの棚卸しを実施
    修士|経営工学|青山工科大学|横浜|学士|歴史学|信濃学院大学|3.7
    手法|業務改善|需要予測|ソフトウェア|SAP|Excel|日本語|英語|バース予約|発案者|トラックごとに荷さばき場を割り当てる仕組みです。|物流技術管理士|日本物流協会
    メンター|再出発の会|八名の再就職を支援|改善大賞|関東食品協会|ボート|将棋`,
  zh: `陈思远|物流运营经理|138-0000-0000|梧桐路18号|200040|上海|宁波|中国
    十一年仓储运营经验，坚持|让数据对所有人透明|，善于带出从容稳定的团队。
    仓储总监|值班主管|长风食品有限公司|昆山|库存专员|童趣坊|嘉兴
    提前三周启用拥有一万四千个托盘位的第二仓库，并与各部门负责人一起完成首批六十名员工的招聘和培训工作|将拣货差错率降低八成|制定夜班排班计划|一家邮购玩具的家族企业。|每季度盘点库存
    硕士|物流工程|西湖理工大学|杭州|本科|历史学|甬江学院|3.7
    方法|精益管理|需求预测|软件|SAP|Excel|中文|英语|月台预约|发起人|为每辆货车分配月台的看板。|物流师|中国物流协会
    导师|重新出发公益中心|帮助八名成年人重返职场|年度管理奖|华东食品协会|赛艇|围棋`,
};

/** A résumé that fills every usual field, as the first two arguments of `resumeDocument`. */
export function careerIn(language: keyof typeof TEXTS, more = {}) {
  const texts = TEXTS[language].split(/\||\n\s*/);
  const next = () => texts.shift();
  const named = (...names: string[]) => Object.fromEntries(names.map(name => [name, next()]));
  const personal = {
    ...named(
      'fullName',
      'headline',
      'phone',
      'street',
      'postcode',
      'city',
      'birthPlace',
      'nationality',
    ),
    summary: doc(p(next(), marked(next(), 'bold'), next())),
    email: 'hello@example.com',
    website: 'https://example.org/work',
    links: [{ label: 'LinkedIn', url: 'https://linkedin.com/in/example' }],
    birthDate: '1990-11-23',
  };
  const [later, earlier, employer] = [next(), next(), named('organisation', 'location')];
  const first = named('title', 'organisation', 'location');
  const skills = (level?: number) => {
    const group = next();
    return [next(), next()].map(title => ({ section: 'skill', group, title, level }));
  };
  // prettier-ignore
  return records({ language, personal, ...more }, [
    { title: later, ...employer, startDate: '2021-03', current: true, description: doc(bullets(next(), next())) },
    { title: earlier, ...employer, startDate: '2017-09', endDate: '2021-02', description: doc(bullets(next())) },
    { ...first, employmentType: 'partTime', startDate: '2014-06', endDate: '2017-08', description: doc(next(), bullets(next())) },
    { section: 'education', ...named('title', 'fieldOfStudy', 'organisation', 'location'), startDate: '2012-10', endDate: '2014-05' },
    { section: 'education', ...named('title', 'fieldOfStudy', 'organisation', 'grade'), startDate: '2009', endDate: '2012' },
    ...skills(4),
    ...skills(),
    { section: 'language', title: next(), level: 'native' },
    { section: 'language', title: next(), level: 'fluent', cefr: 'C1' },
    { section: 'project', ...named('title', 'role'), description: doc(next()), url: 'https://example.org/dock', technologies: ['Python', 'SQLite'], startDate: '2022-01', endDate: '2022-11' },
    { section: 'certification', ...named('title', 'organisation'), startDate: '2024-02', endDate: '2028-02', credentialId: 'LG-20417' },
    { section: 'volunteering', ...named('title', 'organisation'), description: doc(bullets(next())), startDate: '2019', current: true },
    { section: 'award', ...named('title', 'organisation'), startDate: '2023-11' },
    { section: 'interest', title: next() },
    { section: 'interest', title: next() },
  ]);
}
