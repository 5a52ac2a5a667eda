import { useState, type ReactElement } from 'react';

import type { Schemas } from '../../../src/core';
import type { Preview } from '../preview.interface';

export function DuesControls({ preview }: { preview: Preview }): ReactElement {
  const [statusText, setStatusText] = useState('');

  async function ageNewestDue(): Promise<string> {
    const response = await fetch(`${preview.serverUrl}/dev/dues/age`, {
      method: 'POST',
    });
    if (!response.ok) {
      return ((await response.json()) as Schemas['ErrorResponse']).message;
    }
    const events = (await response.json()) as Schemas['DuePendingEvent'][];
    // The socket carries the same events, so this also shows that the app deduplicates them.
    for (const payload of events) {
      preview.adapters.push.deliverMessage({ event: 'due:pending', payload });
    }
    return `Recipients notified: ${events.length}`;
  }

  return (
    <section>
      <h2>Dues</h2>
      <button
        onClick={() =>
          ageNewestDue().then(setStatusText, (error: Error) =>
            setStatusText(error.message),
          )
        }
      >
        Age the newest due past 24 hours
      </button>
      <p>{statusText}</p>
    </section>
  );
}
