import {useNavigation} from '@react-navigation/native';
import {BackBar} from '../../components';
import type {RouteProps} from '../../types/routes';
import {HomeBar} from '../team/HomeBar';
import {ExerciseList} from './ExerciseList';

export function Library() {
  const navigation = useNavigation();
  return (
    <ExerciseList
      header={<HomeBar />}
      onChoose={exercise => navigation.navigate('ExerciseEditor', {exercise})}
    />
  );
}

export const ChooseExercise = ({navigation, route}: RouteProps<'ChooseExercise'>) => (
  <ExerciseList
    header={<BackBar title="Choose an exercise" />}
    onChoose={({id}) =>
      navigation.navigate('Prescribe', {teamId: route.params.teamId, exerciseId: id})
    }
  />
);
