import {dayInWords} from '@rallykin/core';
import {Card, Column, ListRow, UnsentMark} from '../../components';
import {useUnsent} from '../../context/Account';

const kindWords = {
  log: 'An exercise log',
  entry: 'A journal entry',
  exercise: 'An exercise',
  message: 'A message',
  tidying: 'Deleting a file',
};

/** Refused work may have no other place to show: its team may be gone, or it may be an Undo. */
export function RefusedWork() {
  const refused = useUnsent<{date?: string; title?: string} | null>().filter(
    ({refusal}) => refusal,
  );
  return (
    refused.length > 0 && (
      <Card title="Not sent">
        {refused.map(({id, kind, content}) => (
          <Column key={id} gap="xs">
            <ListRow
              title={kindWords[kind]}
              detail={content?.date ? dayInWords(content.date) : content?.title}
            />
            <UnsentMark id={id} />
          </Column>
        ))}
      </Card>
    )
  );
}
