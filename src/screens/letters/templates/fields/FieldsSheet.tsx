import { useTranslation } from 'react-i18next';
import { Row } from '../../../../components/controls/Row';
import { Notice } from '../../../../components/feedback/Notice';
import { Sheet } from '../../../../components/overlays/Sheet';
import { labelOf, listFields } from '../../../../domain/letters/fields';
import { kindOf } from '../../../../domain/letters/fields/knownFields';
import { joined } from '../../../../domain/text';
import { KIND_ICONS } from './kindIcons';
import { useFieldEditing, type EditProps } from './useFieldEditing';

/** Lists a template's fields, and edits one at a time for all its uses. */
export function FieldsSheet({ onClose, ...props }: EditProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const editing = useFieldEditing(props);
  const fields = listFields(props.body);
  return (
    editing.sheet ?? (
      <Sheet visible flush={fields.length > 0} title={t('fields.title')} onClose={onClose}>
        {fields.length === 0 && <Notice message={t('fields.none')} />}
        {fields.map(field => {
          const kind = kindOf(field, props.language);
          const details = [
            field.options?.join(' / ') ?? t(`fields.kind.${kind}`),
            `{{${field.name}}}`,
            field.fallback && t('fields.ifEmpty', { text: field.fallback }),
          ];
          return (
            <Row
              key={field.name}
              icon={KIND_ICONS[kind]}
              label={labelOf(field)}
              detail={joined(details, ' · ')}
              chevron
              onPress={() => editing.open({ field })}
            />
          );
        })}
      </Sheet>
    )
  );
}
