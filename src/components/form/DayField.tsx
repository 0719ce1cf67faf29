import {useCallback, useState} from 'react';
import DateTimePicker from '@react-native-community/datetimepicker';
import {format, parseISO} from 'date-fns';
import {useController, type FieldValues} from 'react-hook-form';
import {Platform} from 'react-native';
import {dayFrom, sentenceCase} from '@rallykin/core';
import {Button} from '../Button';
import {Labelled} from './Labelled';
import type {FieldOf} from './TextField';

interface Props<Values extends FieldValues> extends FieldOf<Values> {
  label: string;
  /** Also the earliest day that can be chosen. */
  today: string;
  /** What no day means, where that is allowed. */
  none?: string;
}

export function DayField<Values extends FieldValues>({label, today, none, ...of}: Props<Values>) {
  const {field, fieldState} = useController(of);
  const [choosing, setChoosing] = useState(false);
  const {onChange} = field;
  // Android's picker starts afresh whenever one of these is a new function.
  const close = useCallback(() => setChoosing(false), []);
  const choose = useCallback(
    (_: unknown, date: Date) => {
      close();
      onChange(format(date, 'yyyy-MM-dd'));
    },
    [close, onChange],
  );
  const shown = field.value ? sentenceCase(dayFrom(today, field.value, 'EEE d MMMM yyyy')) : none!;
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Button
        label={shown}
        name={`${label}: ${shown}`}
        icon="calendar"
        kind="outlined"
        onPress={() => setChoosing(!choosing)}
      />
      {choosing && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(field.value ?? today)}
          minimumDate={parseISO(today)}
          onDismiss={close}
          onValueChange={choose}
        />
      )}
      {none && field.value && (
        <Button label={none} kind="plain" onPress={() => field.onChange(null)} />
      )}
    </Labelled>
  );
}
