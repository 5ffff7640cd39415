import { Fragment, memo, useContext, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../../components/controls/Button';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { dateParts } from '../../../domain/dates/calendarDate';
import { meansPresent } from '../../../domain/dates/typedDate';
import type { Language } from '../../../domain/language';
import type { FieldErrors } from '../../../domain/records/kinds';
import { isFilled } from '../../../domain/resume/content';
import { describeInvalid } from '../../../i18n/describeError';
import { space } from '../../../theme';
import { FieldControl, type Focusable } from './FieldControl';
import type { FieldSpec } from './fieldSpec';
import { FormScrollContext } from './FormFrame';

type Props<Values> = {
  fields: readonly FieldSpec<Values>[];
  values: Values;
  errors: FieldErrors;
  /** The résumé's language, which decides the common fields. */
  language: Language;
  /** Opens with the fields behind "More" in view. */
  expanded?: boolean;
  /** The field that has the cursor at first. */
  focus?: string;
  hiddenFields?: readonly string[];
  /** What stands under a field, by its name. */
  under?: Partial<Record<keyof Values, ReactNode>>;
  /** The field called `name` has a finished value. */
  onChange: (name: string, patch: Partial<Values>) => void;
  /** A date is being typed. */
  onType: (name: string, text: string) => void;
};

const TYPED = new Set(['text', 'group', 'date', 'list', 'rich']);

/** How much stays in view above the fields that "More" reveals. */
const ABOVE_MORE = 160;

const MoreButton = memo(function More(props: { expanded: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.more}>
      <Button
        kind="plain"
        icon={props.expanded ? 'chevron-up' : 'chevron-down'}
        label={props.expanded ? t('resume.fewer') : t('resume.more')}
        onPress={props.onPress}
      />
    </View>
  );
});

/** Draws a table of fields: the common ones, then the rest behind "More". */
export function FieldsForm<Values>(props: Props<Values>) {
  const { fields, values, errors, language, focus, hiddenFields, onChange } = props;
  const { t } = useTranslation();
  const inputs = useRef(new Map<string, Focusable | null>()).current;
  const isRare = ({ more, commonIn }: FieldSpec<Values>) => !!more && !commonIn?.includes(language);
  const [expanded, setExpanded] = useState(
    () =>
      !!props.expanded ||
      fields.some(field => isRare(field) && (field.name === focus || isFilled(values[field.name]))),
  );

  const applies = ({ name, unless }: FieldSpec<Values>) => !unless?.(values) || !!errors[name];
  const common = fields.filter(field => applies(field) && !isRare(field));
  const rare = fields.filter(field => applies(field) && isRare(field));
  const typed = [...common, ...(expanded ? rare : [])].filter(({ kind }) => TYPED.has(kind));

  const type = useLatestCallback(props.onType);
  const change = useLatestCallback((name: keyof Values & string, value: unknown) => {
    const { ongoing } = fields.find(field => field.name === name) ?? {};
    const present = !!ongoing && typeof value === 'string' && meansPresent(value);
    const patch: Partial<Values> = present ? { ...ongoing } : {};
    patch[name] = (present ? undefined : value) as Values[typeof name];
    const next = { ...values, ...patch };
    // Half a date must not keep the record invalid from a field that is going out of sight.
    for (const other of fields) {
      if (other.kind === 'date' && other.unless?.(next) && !dateParts(String(next[other.name])))
        patch[other.name] = undefined;
    }
    onChange(name, patch);
  });

  const scroll = useContext(FormScrollContext);
  const still = useReducedMotion();
  const revealing = useRef(false);
  const toggleMore = useLatestCallback(() => {
    revealing.current = !expanded;
    setExpanded(!expanded);
  });
  const reveal = useLatestCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (revealing.current) scroll.current?.scrollTo({ y: layout.y - ABOVE_MORE, animated: !still });
    revealing.current = false;
  });

  function draw(field: FieldSpec<Values>) {
    const { name } = field;
    const next = typed[typed.indexOf(field) + 1];
    return (
      <Fragment key={name}>
        <FieldControl
          inputs={inputs}
          field={field}
          value={values[name]}
          error={describeInvalid(errors[name])}
          note={hiddenFields?.includes(name) ? t('resume.hiddenNote') : undefined}
          language={language}
          autoFocus={name === focus}
          onChange={change}
          onType={type}
          onLayout={field === rare[0] ? reveal : undefined}
          next={next?.name}
        />
        {props.under?.[name]}
      </Fragment>
    );
  }

  return (
    <View style={styles.form}>
      {common.map(draw)}
      {rare.length > 0 && <MoreButton expanded={expanded} onPress={toggleMore} />}
      {expanded && rare.map(draw)}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: 12 },
  more: { width: '100%', marginVertical: -space.sm },
});
