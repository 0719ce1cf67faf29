import type {ReactNode} from 'react';
import type {ProgramItem} from '@rallykin/core';
import {BackBar, EmptyBox, NotLoaded, Screen} from '../../components';
import {useRehab, type Rehab} from '../../context/Rehab';

interface Props<Loaded extends unknown[]> {
  teamId: string;
  /** Shown until the screen itself can be. */
  title: string;
  children(...loaded: Loaded): ReactNode;
}

/** For a screen that cannot start without the patient's program and journal. */
export function WithRehab({teamId, title, children}: Props<[Rehab]>) {
  const rehab = useRehab(teamId);
  return rehab.value ? (
    children(rehab.value)
  ) : (
    <Screen header={<BackBar title={title} />}>
      <NotLoaded {...rehab} />
    </Screen>
  );
}

export const WithItem = ({
  itemId,
  children,
  ...props
}: Props<[Rehab, ProgramItem]> & {itemId: string}) => (
  <WithRehab {...props}>
    {rehab => {
      const item = rehab.items.find(({id}) => id === itemId);
      return item ? (
        children(rehab, item)
      ) : (
        <Screen header={<BackBar title={props.title} />}>
          <EmptyBox icon="list" title="This exercise is no longer in the program" />
        </Screen>
      );
    }}
  </WithRehab>
);
