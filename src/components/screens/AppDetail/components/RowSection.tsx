import type { ReactElement, ReactNode } from 'react';
import { ListCard } from '../../../common/ListCard';
import { Section } from '../../../common/Section';
import { ValueRow } from '../../../common/ValueRow';
import type { DetailSection } from '../appDetailModel';

interface RowSectionProps {
  section: DetailSection;
  /** Shown in the card, after the rows. */
  children?: ReactNode;
}

export function RowSection({
  section,
  children,
}: RowSectionProps): ReactElement {
  return (
    <Section label={section.title}>
      <ListCard>
        {section.rows.map((row, rowIndex) => (
          <ValueRow key={rowIndex} {...row} />
        ))}
        {children}
      </ListCard>
    </Section>
  );
}
