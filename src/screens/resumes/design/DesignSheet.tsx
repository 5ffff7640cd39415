import { uniqBy } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ChipField } from '../../../components/controls/ChipField';
import type { Option } from '../../../components/controls/ChipGroup';
import { Notice } from '../../../components/feedback/Notice';
import { offerUndo } from '../../../components/feedback/notices';
import { printedDate } from '../../../documents/resume/dates';
import {
  DATE_STYLES,
  MARGIN_WIDTHS,
  PHOTO_SHAPES,
  SIZES,
  TYPEFACES,
  type DateStyle,
  type Design,
  type Typeface,
} from '../../../domain/records/design';
import { withKnownValues, type Content } from '../../../domain/records/kinds';
import { isJapaneseForm, printedLanguage } from '../../../domain/resume/format';
import type { Draft } from '../../../hooks/useDraft';
import { useSetting } from '../../../redux/settings';
import { AccentField } from './AccentField';
import { PageSetup } from './PageSetup';

const TYPEFACE_NAMES: Record<Typeface, string> = {
  garamond: 'Garamond',
  lora: 'Lora',
  serif: 'Noto Serif',
  sans: 'Noto Sans',
  'source-sans': 'Source Sans',
  inter: 'Inter',
  poppins: 'Poppins',
};
const EXAMPLE_MONTH = '2024-09';

type Props = { resume: Content<'resumes'>; update: Draft<'resumes'>['update'] };

/** Every choice about the look of the pages, which follow at once. */
export function DesignSheet({ resume: stored, update }: Props) {
  const { t } = useTranslation();
  const fallbackLanguage = useSetting('uiLanguage');
  const resume = withKnownValues('resumes', stored);
  const language = printedLanguage(resume, fallbackLanguage);
  if (isJapaneseForm(resume.format)) return <Notice message={t('design.fixedForm')} />;

  const set = (changes: Design) =>
    update(({ design }) => {
      const next = pickBy({ ...design, ...changes }, value => value !== undefined);
      return { design: Object.keys(next).length > 0 ? next : undefined };
    });
  /** `usual` is the chip that stands for no choice. */
  const choice = <Name extends Exclude<keyof Design, 'accent'>>(
    name: Name,
    options: Option<Design[Name]>[],
    usual?: Design[Name],
  ) => (
    <ChipField
      label={t(`design.${name}`)}
      options={options}
      value={resume.design?.[name] ?? usual}
      onChange={value => set({ [name]: value === usual ? undefined : value })}
    />
  );
  const asTheme = { value: undefined, label: t('design.asTheme') };
  const sizes = SIZES.map(value => ({ value, label: t(`design.size.${value}`) }));
  const example = (style?: DateStyle) => printedDate(EXAMPLE_MONTH, language, false, style);
  const dates = uniqBy(
    DATE_STYLES.map(value => ({ value, label: example(value) })),
    ({ label }) => label,
  );
  const dateChip = (style?: DateStyle) =>
    dates.find(({ label }) => label === example(style))?.value;

  function reset() {
    const { design, density } = stored;
    update({ design: undefined, density: undefined });
    offerUndo(t('design.wasReset'), () => update({ design, density }));
  }

  return (
    <>
      <AccentField resume={resume} onChange={accent => set({ accent })} />
      {choice('typeface', [
        asTheme,
        ...TYPEFACES.map(value => ({ value, label: TYPEFACE_NAMES[value] })),
      ])}
      {choice('textSize', sizes, 'normal')}
      {choice(
        'margins',
        MARGIN_WIDTHS.map(value => ({ value, label: t(`design.margins.${value}`) })),
        'normal',
      )}
      <ChipField
        label={t('design.dateStyle')}
        options={dates}
        value={dateChip(resume.design?.dateStyle)}
        onChange={style => set({ dateStyle: style === dateChip() ? undefined : style })}
      />
      {resume.photoUri && !resume.photoHidden ? (
        <>
          {choice('photoShape', [
            asTheme,
            ...PHOTO_SHAPES.map(value => ({ value, label: t(`design.photoShape.${value}`) })),
          ])}
          {choice('photoSize', sizes, 'normal')}
        </>
      ) : null}
      <PageSetup resume={resume} onChange={update} />
      <Button
        kind="tinted"
        icon="refresh"
        label={t('design.reset')}
        disabled={!stored.design && (stored.density ?? 'normal') === 'normal'}
        onPress={reset}
      />
    </>
  );
}
