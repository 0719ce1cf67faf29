import {format, parseISO} from 'date-fns';

interface Props {
  value: Date;
  minimumDate: Date;
  onValueChange(event: unknown, date: Date): void;
}

const look = {minHeight: 48, fontSize: 16};

export default function DatePicker({value, minimumDate, onValueChange}: Props) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={format(value, 'yyyy-MM-dd')}
      min={format(minimumDate, 'yyyy-MM-dd')}
      onChange={({target}) =>
        target.value && target.validity.valid && onValueChange({}, parseISO(target.value))
      }
      style={look}
    />
  );
}
