import type { ReactElement } from 'react';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import type { ListEntry } from '../categoryListModel';
import { EntryRow } from './EntryRow';

interface EntrySectionProps {
  label: string;
  entries: readonly ListEntry[];
}

export function EntrySection({
  label,
  entries,
}: EntrySectionProps): ReactElement {
  return (
    <Section label={label}>
      <ListCard>
        {entries.map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}
