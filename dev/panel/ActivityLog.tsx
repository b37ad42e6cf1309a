import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../phones/simulatedPhone';
import { PanelSection } from './controls';

export function ActivityLog({
  phone,
}: {
  phone: SimulatedPhone;
}): ReactElement {
  const entries = useStore(phone.system, state => state.activityLog);
  return (
    <PanelSection title="Handed to Android">
      {entries.length === 0 && (
        <p>Shares, copies and settings shortcuts appear here.</p>
      )}
      <div className="activity-log">
        {entries.map(({ title, text, fileName }, entryIndex) => (
          <article key={entries.length - entryIndex}>
            <h3>{title}</h3>
            {fileName !== undefined && (
              <a
                download={fileName}
                href={`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`}
              >
                Download
              </a>
            )}
            <pre>{text}</pre>
          </article>
        ))}
      </div>
    </PanelSection>
  );
}
