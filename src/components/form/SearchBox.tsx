import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import {TextBox} from './TextBox';

interface Props {
  label: string;
  value: string;
  onChange(search: string): void;
}

const centred = {alignItems: 'center'} as const;

export const SearchBox = ({label, value, onChange}: Props) => (
  <TextBox
    label={label}
    placeholder={label}
    icon="search"
    value={value}
    onChangeText={onChange}
    maxLength={100}
    autoCorrect={false}
    returnKeyType="search"
    trailing={
      value !== '' && (
        <Tappable name="Clear search" onPress={() => onChange('')} style={centred}>
          <Icon name="close-circle" />
        </Tappable>
      )
    }
  />
);
