import { useState, type ReactElement } from 'react';

import {
  createLocalId,
  createTransport,
  type Schemas,
} from '../../../src/core';
import logins from '../../logins.json';
import type { Preview } from '../preview.interface';

const INSTRUCTIONS = {
  English:
    'The next stop is closed until 12:00. Use the temporary stop 80 m ahead.',
  Arabic: 'المحطة التالية مغلقة حتى 12:00. استخدم الموقف المؤقت B2 بعد 80 م.',
};

/** Sends an instruction as the test dispatcher, then delivers it as a push vendor would. */
async function pushInstruction(
  { adapters, serverUrl, services }: Preview,
  body: string,
): Promise<void> {
  const { user } = services.store.getState().session;
  if (user?.role !== 'driver') {
    throw new Error('Sign in as a driver first.');
  }
  const sendRequest = createTransport(serverUrl, {
    onResponse() {},
    onUnreachable() {},
  });
  const { accessToken } = (await sendRequest({
    method: 'post',
    url: '/auth/login',
    data: { staffId: logins.dispatcher.staffId, password: logins.password },
  })) as Schemas['LoginResponse'];
  const payload = await sendRequest({
    method: 'post',
    url: '/messages',
    headers: { Authorization: `Bearer ${accessToken}` },
    data: {
      localId: createLocalId(),
      kind: 'instruction',
      toDriverId: user.id,
      body,
    },
  });
  adapters.push.deliverMessage({ event: 'message:new', payload });
}

export function MessageControls({
  preview,
}: {
  preview: Preview;
}): ReactElement {
  const [errorText, setErrorText] = useState('');
  return (
    <section>
      <h2>Instructions</h2>
      {Object.entries(INSTRUCTIONS).map(([language, body]) => (
        <button
          key={language}
          onClick={() =>
            pushInstruction(preview, body).then(
              () => setErrorText(''),
              (error: Error) => setErrorText(error.message),
            )
          }
        >
          Push an instruction in {language}
        </button>
      ))}
      {errorText && <p>{errorText}</p>}
    </section>
  );
}
