import {useController, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {dateOfBirthBoxes, dayInWords} from '@rallykin/core';
import {AppText, Column, Labelled, Row, TextBox, type FieldOf} from '../../components';

const boxLabels = {day: 'Day', month: 'Month', year: 'Year'};

export function DateOfBirthField<Values extends FieldValues>(props: FieldOf<Values>) {
  const {field, fieldState} = useController(props);
  const day = dateOfBirthBoxes.safeParse(field.value).data;
  return (
    <Labelled
      label="Date of birth"
      hint={day ? dayInWords(day) : 'For example, 27 3 1956'}
      error={fieldState.error?.message}>
      <Row gap="s">
        {Object.entries(boxLabels).map(([box, label]) => (
          <Column key={box} grow gap="none" style={box === 'year' && styles.wide}>
            <AppText variant="small" color="textMuted" maxFontSizeMultiplier={1.6}>
              {label}
            </AppText>
            <TextBox
              label={label}
              inputMode="numeric"
              maxLength={12}
              maxFontSizeMultiplier={1.6}
              value={field.value[box]}
              onChangeText={typed => field.onChange({...field.value, [box]: typed})}
              invalid={fieldState.invalid}
            />
          </Column>
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({wide: {flex: 1.25}});
