import {useController, type Control} from 'react-hook-form';
import {searchConditions} from '@rallykin/core';
import {AppText, Column, Labelled, ListRow, TextBox} from '../../components';
import type {TypedPatient} from './PatientForm';

const MOST_SUGGESTIONS = 5;

export function ConditionField({control}: {control: Control<TypedPatient, unknown, any>}) {
  const {field: title, fieldState} = useController({control, name: 'conditionTitle'});
  const {field: code} = useController({control, name: 'conditionCode'});
  const suggestions = code.value
    ? []
    : searchConditions(title.value ?? '').slice(0, MOST_SUGGESTIONS);
  const label = 'Primary condition (optional)';
  const choose = (newTitle: string, newCode: string | null = null) => {
    title.onChange(newTitle);
    code.onChange(newCode);
  };
  return (
    <Column gap="xs">
      <Labelled
        label={label}
        error={fieldState.error?.message}
        hint={code.value ? `ICD-11 ${code.value}` : 'Search, or use your own words.'}>
        <TextBox
          label={label}
          icon="search"
          value={title.value ?? ''}
          onChangeText={typed => choose(typed)}
          invalid={fieldState.invalid}
        />
      </Labelled>
      {suggestions.map(found => (
        <ListRow
          key={found.code}
          title={found.title}
          detail={found.code}
          onPress={() => choose(found.title, found.code)}
        />
      ))}
      {suggestions.length > 0 && (
        <AppText variant="small" color="textMuted">
          From ICD-11, World Health Organization, CC BY-ND 3.0 IGO
        </AppText>
      )}
    </Column>
  );
}
