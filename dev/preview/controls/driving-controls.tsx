import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';

import type { Preview } from '../preview.interface';
import { startSimulator, type SimulatorOptions } from './driving-simulator';

const TOGGLES: [keyof SimulatorOptions, string][] = [
  ['isFast', 'Fast forward'],
  ['isOffRoute', 'Leave the route'],
  ['isGpsLost', 'Lose the GPS signal'],
];

export function DrivingControls({
  preview,
}: {
  preview: Preview;
}): ReactElement {
  const [options, setOptions] = useState<SimulatorOptions>({
    isDriving: false,
    isFast: false,
    isOffRoute: false,
    isGpsLost: false,
  });
  const getOptions = useEffectEvent(() => options);
  useEffect(() => startSimulator(preview, () => getOptions()), [preview]);
  const utterance = useSyncExternalStore(preview.services.store.subscribe, () =>
    preview.adapters.state.utterances.at(-1),
  );
  const toggleOption = (name: keyof SimulatorOptions): void =>
    setOptions({ ...options, [name]: !options[name] });

  return (
    <section>
      <h2>Bus</h2>
      <button onClick={() => toggleOption('isDriving')}>
        {options.isDriving ? 'Stop the bus' : 'Drive the route'}
      </button>
      {TOGGLES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={options[name]}
            onChange={() => toggleOption(name)}
          />{' '}
          {label}
        </label>
      ))}
      <p>
        {utterance
          ? `Voice: ${utterance.text}`
          : 'The bus moves once a trip is running.'}
      </p>
    </section>
  );
}
