import type {ReactNode} from 'react';
import {Heading} from './AppText';
import {Avatar} from './Disc';
import {Column, Row} from './Stack';
import {useLargeText} from './useLargeText';

/** A person's picture and name, with a few facts beneath. */
export const Nameplate = ({name, children}: {name: string; children: ReactNode}) => (
  <Row gap="l">
    {!useLargeText() && <Avatar name={name} size={72} />}
    <Column grow gap="xs">
      <Heading variant="title">{name}</Heading>
      {children}
    </Column>
  </Row>
);
