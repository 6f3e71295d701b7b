import { NO_FIELD, type RecordReport } from '@domain/api/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuRow,
  Notice,
  type Option,
  PickerSheet,
  Pill,
  RowsCard,
  SectionHeader,
} from '../../../components/ui';

type Column = RecordReport['columns'][number];

interface Props {
  columns: Column[];
  fields: Option[];
  question?: string;
  /** With a pair such as `3:tag` for every column. */
  onMatch: (pairs: string[]) => void;
}

export function ColumnList({ columns, fields, question, onMatch }: Props) {
  const { t } = useTranslation();
  const [column, setColumn] = useState<Column>();
  const [isOpen, setIsOpen] = useState(false);
  const nameOf = ({ heading, number }: Column) => heading || t('imports.column', { number });
  const fieldOf = (one?: Column) => fields.filter(({ value }) => value === one?.field);

  function match(chosen: string | undefined) {
    // A field has one column, so the one that held it lets go.
    const fieldFor = ({ number, field }: Column) =>
      number === column?.number ? chosen : field !== chosen && field;
    onMatch(columns.map(one => `${one.number}:${fieldFor(one) || NO_FIELD}`));
  }

  return (
    <>
      <SectionHeader title={t('imports.columns')} count={columns.length} />
      {!!question && <Notice tone="warning" message={question} />}
      <RowsCard>
        {columns.map(one => (
          <MenuRow
            opens
            key={one.number}
            label={nameOf(one)}
            detail={one.example}
            trailing={
              <Pill
                tone={one.field ? 'selected' : 'muted'}
                label={fieldOf(one)[0]?.label ?? t('imports.leftOut')}
              />
            }
            onPress={() => {
              setColumn(one);
              setIsOpen(true);
            }}
          />
        ))}
      </RowsCard>
      <PickerSheet
        visible={isOpen}
        title={column ? nameOf(column) : ''}
        options={fields}
        chosen={fieldOf(column)}
        noneLabel={t('imports.leaveOut')}
        onChoose={([field]) => match(field?.value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
