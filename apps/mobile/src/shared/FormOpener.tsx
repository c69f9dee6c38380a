import { FlowShell } from '@companion/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Loaded } from './failures';
import { goBack } from './routes';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (opened: Data) => ReactNode;
}

/** Gives a form the values that it opened with. What sync brings later is not the owner's edit, and stays out of it. */
export function FormOpener<Data>({ title, query, children }: Props<Data>): ReactNode {
  const [opened, setOpened] = useState(query.data);
  if (opened === undefined && query.data !== undefined) setOpened(query.data);
  if (opened !== undefined) return children(opened);
  return (
    <FlowShell title={title} onClose={() => goBack()}>
      <Loaded query={query} what="the form">
        {() => null}
      </Loaded>
    </FlowShell>
  );
}
