import type { Language } from '../../domain/language';
import type {
  EMPLOYMENT_TYPES,
  LANGUAGE_LEVELS,
  Section,
  SKILL_LEVELS,
} from '../../domain/records/entry';

export type Heading = Section | 'summary';

type Label =
  | 'birthDate'
  | 'birthPlace'
  | 'nationality'
  | 'grade'
  | 'technologies'
  | 'credentialId'
  | 'validUntil';

/** What a résumé prints in its own language, whatever the language of the interface. */
export interface Wording {
  documentName: string;
  headings: Record<Heading, string>;
  labels: Record<Label, string>;
  present: string;
  expected: string;
  employment: Record<(typeof EMPLOYMENT_TYPES)[number], string>;
  languageLevels: Record<(typeof LANGUAGE_LEVELS)[number], string>;
  skillLevels: Record<(typeof SKILL_LEVELS)[number], string>;
  colon: string;
  comma: string;
  brackets: [string, string];
}

const LATIN: Pick<Wording, 'colon' | 'comma' | 'brackets'> = {
  colon: ': ',
  comma: ', ',
  brackets: [' (', ')'],
};
const CJK: typeof LATIN = { colon: '：', comma: '、', brackets: ['（', '）'] };

export const WORDING: Record<Language, Wording> = {
  en: {
    ...LATIN,
    documentName: 'Resume',
    headings: {
      summary: 'Summary',
      experience: 'Experience',
      education: 'Education',
      skill: 'Skills',
      language: 'Languages',
      project: 'Projects',
      certification: 'Certifications',
    },
    labels: {
      birthDate: 'Date of birth',
      birthPlace: 'Place of birth',
      nationality: 'Nationality',
      grade: 'Grade',
      technologies: 'Technologies',
      credentialId: 'Credential ID',
      validUntil: 'Valid until',
    },
    present: 'Present',
    expected: 'expected',
    employment: {
      fullTime: 'Full-time',
      partTime: 'Part-time',
      contract: 'Contract',
      freelance: 'Freelance',
      internship: 'Internship',
      apprenticeship: 'Apprenticeship',
      workingStudent: 'Working student',
      volunteer: 'Volunteer',
    },
    languageLevels: {
      basic: 'Basic',
      intermediate: 'Intermediate',
      fluent: 'Fluent',
      native: 'Native',
    },
    skillLevels: { 1: 'Beginner', 2: 'Basic', 3: 'Intermediate', 4: 'Advanced', 5: 'Expert' },
  },
  de: {
    ...LATIN,
    documentName: 'Lebenslauf',
    headings: {
      summary: 'Profil',
      experience: 'Berufserfahrung',
      education: 'Ausbildung',
      skill: 'Kenntnisse',
      language: 'Sprachen',
      project: 'Projekte',
      certification: 'Zertifikate',
    },
    labels: {
      birthDate: 'Geburtsdatum',
      birthPlace: 'Geburtsort',
      nationality: 'Staatsangehörigkeit',
      grade: 'Note',
      technologies: 'Technologien',
      credentialId: 'Nachweis-ID',
      validUntil: 'Gültig bis',
    },
    present: 'heute',
    expected: 'voraussichtlich',
    employment: {
      fullTime: 'Vollzeit',
      partTime: 'Teilzeit',
      contract: 'Befristet',
      freelance: 'Freiberuflich',
      internship: 'Praktikum',
      apprenticeship: 'Ausbildung',
      workingStudent: 'Werkstudium',
      volunteer: 'Ehrenamt',
    },
    languageLevels: {
      basic: 'Grundkenntnisse',
      intermediate: 'Gute Kenntnisse',
      fluent: 'Fließend',
      native: 'Muttersprache',
    },
    skillLevels: {
      1: 'Einstieg',
      2: 'Grundkenntnisse',
      3: 'Gute Kenntnisse',
      4: 'Fortgeschritten',
      5: 'Expertenwissen',
    },
  },
  es: {
    ...LATIN,
    documentName: 'Currículum',
    headings: {
      summary: 'Perfil',
      experience: 'Experiencia laboral',
      education: 'Formación',
      skill: 'Habilidades',
      language: 'Idiomas',
      project: 'Proyectos',
      certification: 'Certificaciones',
    },
    labels: {
      birthDate: 'Fecha de nacimiento',
      birthPlace: 'Lugar de nacimiento',
      nationality: 'Nacionalidad',
      grade: 'Nota',
      technologies: 'Tecnologías',
      credentialId: 'ID de la credencial',
      validUntil: 'Válido hasta',
    },
    present: 'actualidad',
    expected: 'previsto',
    employment: {
      fullTime: 'Jornada completa',
      partTime: 'Media jornada',
      contract: 'Contrato temporal',
      freelance: 'Por cuenta propia',
      internship: 'Prácticas',
      apprenticeship: 'Formación dual',
      workingStudent: 'Trabajo de estudiante',
      volunteer: 'Voluntariado',
    },
    languageLevels: {
      basic: 'Básico',
      intermediate: 'Intermedio',
      fluent: 'Fluido',
      native: 'Nativo',
    },
    skillLevels: { 1: 'Principiante', 2: 'Básico', 3: 'Intermedio', 4: 'Avanzado', 5: 'Experto' },
  },
  fr: {
    ...LATIN,
    colon: '\u00a0: ',
    documentName: 'CV',
    headings: {
      summary: 'Profil',
      experience: 'Expérience professionnelle',
      education: 'Formation',
      skill: 'Compétences',
      language: 'Langues',
      project: 'Projets',
      certification: 'Certifications',
    },
    labels: {
      birthDate: 'Date de naissance',
      birthPlace: 'Lieu de naissance',
      nationality: 'Nationalité',
      grade: 'Résultat',
      technologies: 'Technologies',
      credentialId: 'Identifiant',
      validUntil: 'Fin de validité',
    },
    present: 'aujourd’hui',
    expected: 'prévu',
    employment: {
      fullTime: 'Temps plein',
      partTime: 'Temps partiel',
      contract: 'CDD',
      freelance: 'Freelance',
      internship: 'Stage',
      apprenticeship: 'Alternance',
      workingStudent: 'Emploi étudiant',
      volunteer: 'Bénévolat',
    },
    languageLevels: {
      basic: 'Notions',
      intermediate: 'Intermédiaire',
      fluent: 'Courant',
      native: 'Langue maternelle',
    },
    skillLevels: { 1: 'Débutant', 2: 'Notions', 3: 'Intermédiaire', 4: 'Avancé', 5: 'Expert' },
  },
  ja: {
    ...CJK,
    documentName: '履歴書',
    headings: {
      summary: '職務要約',
      experience: '職歴',
      education: '学歴',
      skill: 'スキル',
      language: '語学',
      project: 'プロジェクト',
      certification: '免許・資格',
    },
    labels: {
      birthDate: '生年月日',
      birthPlace: '出生地',
      nationality: '国籍',
      grade: '成績',
      technologies: '使用技術',
      credentialId: '認定番号',
      validUntil: '有効期限',
    },
    present: '現在',
    expected: '卒業見込み',
    employment: {
      fullTime: '正社員',
      partTime: 'パートタイム',
      contract: '契約社員',
      freelance: 'フリーランス',
      internship: 'インターン',
      apprenticeship: '見習い',
      workingStudent: '学生アルバイト',
      volunteer: 'ボランティア',
    },
    languageLevels: {
      basic: '基礎レベル',
      intermediate: '日常会話レベル',
      fluent: 'ビジネスレベル',
      native: 'ネイティブ',
    },
    skillLevels: { 1: '入門', 2: '初級', 3: '中級', 4: '上級', 5: 'エキスパート' },
  },
  pt: {
    ...LATIN,
    documentName: 'Currículo',
    headings: {
      summary: 'Resumo',
      experience: 'Experiência profissional',
      education: 'Formação acadêmica',
      skill: 'Competências',
      language: 'Idiomas',
      project: 'Projetos',
      certification: 'Certificações',
    },
    labels: {
      birthDate: 'Data de nascimento',
      birthPlace: 'Naturalidade',
      nationality: 'Nacionalidade',
      grade: 'Nota',
      technologies: 'Tecnologias',
      credentialId: 'Código da credencial',
      validUntil: 'Válido até',
    },
    present: 'atual',
    expected: 'previsto',
    employment: {
      fullTime: 'Tempo integral',
      partTime: 'Meio período',
      contract: 'Temporário',
      freelance: 'Freelancer',
      internship: 'Estágio',
      apprenticeship: 'Aprendiz',
      workingStudent: 'Trabalho estudantil',
      volunteer: 'Voluntariado',
    },
    languageLevels: {
      basic: 'Básico',
      intermediate: 'Intermediário',
      fluent: 'Fluente',
      native: 'Nativo',
    },
    skillLevels: {
      1: 'Iniciante',
      2: 'Básico',
      3: 'Intermediário',
      4: 'Avançado',
      5: 'Especialista',
    },
  },
  zh: {
    ...CJK,
    documentName: '简历',
    headings: {
      summary: '个人简介',
      experience: '工作经历',
      education: '教育背景',
      skill: '专业技能',
      language: '语言能力',
      project: '项目经历',
      certification: '资格证书',
    },
    labels: {
      birthDate: '出生日期',
      birthPlace: '出生地',
      nationality: '国籍',
      grade: '成绩',
      technologies: '技术栈',
      credentialId: '证书编号',
      validUntil: '有效期至',
    },
    present: '至今',
    expected: '预计',
    employment: {
      fullTime: '全职',
      partTime: '兼职',
      contract: '合同制',
      freelance: '自由职业',
      internship: '实习',
      apprenticeship: '学徒',
      workingStudent: '学生兼职',
      volunteer: '志愿者',
    },
    languageLevels: { basic: '基础', intermediate: '中等', fluent: '流利', native: '母语' },
    skillLevels: { 1: '入门', 2: '了解', 3: '熟悉', 4: '熟练', 5: '精通' },
  },
};

export function defaultHeading(heading: Heading, language: Language): string {
  return WORDING[language].headings[heading];
}

/** A remark to append, with the space that its language puts before it; nothing for no remark. */
export function bracketed(remark: string, { brackets: [open, close] }: Wording): string {
  return remark && open + remark + close;
}
