import {useState} from 'react';
import {disciplineFacts, DISCIPLINES, type Discipline} from '@rallykin/core';
import {Button, ChoiceRow, Dialog} from '../../components';
import type {Rehab} from '../../context/Rehab';

const disciplineLabel = (discipline: Discipline | null) =>
  discipline ? disciplineFacts[discipline].label : 'All disciplines';

interface Props {
  rehab: Rehab;
  value: Discipline | null;
  onChange(discipline: Discipline | null): void;
}

export function DisciplineFilter({rehab, value, onChange}: Props) {
  const [choosing, setChoosing] = useState(false);
  const prescribing = DISCIPLINES.filter(discipline =>
    rehab.items.some(item => item.discipline === discipline),
  );
  const choose = (discipline: Discipline | null) => {
    onChange(discipline);
    setChoosing(false);
  };
  return (
    prescribing.length > 1 && (
      <>
        <Button
          label={disciplineLabel(value)}
          name={`Showing: ${disciplineLabel(value)}`}
          icon="funnel"
          kind="outlined"
          onPress={() => setChoosing(true)}
        />
        {choosing && (
          <Dialog title="Show the logs of" onClose={() => setChoosing(false)}>
            {[null, ...prescribing].map(discipline => (
              <ChoiceRow
                key={discipline}
                title={disciplineLabel(discipline)}
                chosen={discipline === value}
                onChoose={() => choose(discipline)}
              />
            ))}
          </Dialog>
        )}
      </>
    )
  );
}
