import {useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {counted, matchesSearch, type Exercise} from '@rallykin/core';
import {
  Button,
  Card,
  EmptyBox,
  Heading,
  IconDisc,
  ListRow,
  ListScreen,
  NotLoaded,
  Row,
  SearchBox,
  seatIcons,
  UnsentMark,
} from '../../components';
import {useAccount} from '../../context/Account';
import {useLive} from '../../context/hooks';
import {useLibrary} from '../../context/Rehab';
import {liveTherapistProfile} from '../../services/account/account';

const GLIMPSE_LENGTH = 60;

function glimpseOf({instructions, attachments}: Exercise) {
  const letters = [...instructions.split(/(?<=\.)\s|\n/)[0]!];
  const start =
    letters.slice(0, GLIMPSE_LENGTH).join('') + (letters.length > GLIMPSE_LENGTH ? '…' : '');
  return [attachments.length > 0 && counted(attachments.length, 'file'), start]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  header: ReactNode;
  onChoose(exercise: Exercise): void;
}

export function ExerciseList({header, onChoose}: Props) {
  const navigation = useNavigation();
  const library = useLibrary();
  const discipline = useLive(liveTherapistProfile(useAccount().user.id)).value?.discipline;
  const [search, setSearch] = useState('');
  const shown = library.value?.filter(({title}) => !search || matchesSearch(title, search)) ?? [];
  return (
    <ListScreen
      header={header}
      items={shown}
      rowFor={exercise => (
        <Card dense>
          <ListRow
            leading={<IconDisc icon={seatIcons[discipline ?? 'therapist']} tint={discipline} />}
            title={exercise.title}
            detail={glimpseOf(exercise)}
            onPress={() => onChoose(exercise)}
          />
          <UnsentMark id={exercise.id} />
        </Card>
      )}>
      <Row spread>
        <Heading variant="title">Library</Heading>
        <Button
          label="New exercise"
          icon="add"
          shape="pill"
          onPress={() => navigation.navigate('ExerciseEditor', {})}
        />
      </Row>
      {!library.value && <NotLoaded {...library} />}
      {Boolean(library.value?.length) && (
        <SearchBox label="Search exercises" value={search} onChange={setSearch} />
      )}
      {library.value?.length === 0 && (
        <EmptyBox
          icon="library"
          title="Create your first exercise"
          text="Write it once, then prescribe it to any of your patients."
        />
      )}
      {search !== '' && shown.length === 0 && (
        <EmptyBox
          icon="search"
          title="No exercise has that title"
          text="Check the spelling, or clear the search."
        />
      )}
    </ListScreen>
  );
}
