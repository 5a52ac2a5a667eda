import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createLocalId } from '../../../core';
import type { Coordinate } from '../../../platform';
import { useConfirmDiscard } from '../../../shared';
import {
  buildStopFields,
  buildStopFormValues,
  buildStopSchema,
} from '../utils/stop-form.util';
import {
  moveStop,
  removeStop,
  updateStop,
  type DraftStop,
} from '../utils/stop-list.util';
import type { LayoutError } from './route-preview.hook';

export type StopEditor = ReturnType<typeof useStopEditor>;

/** The form of the stop sheet. It changes `stops` only when it is submitted. */
export function useStopEditor(
  stops: DraftStop[],
  setStops: (stops: DraftStop[]) => void,
  layoutError: LayoutError | undefined,
) {
  const { t } = useTranslation('route');
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(false);
  const [{ index, isNew }, setTarget] = useState({ index: 0, isNew: true });
  const form = useForm({
    defaultValues: buildStopFormValues(undefined, 0),
    resolver: zodResolver(buildStopSchema(t, stops.length + Number(isNew))),
  });
  const { dirtyFields, isDirty } = form.formState;

  function openStop(stopIndex: number, coordinate?: Coordinate): void {
    form.reset(buildStopFormValues(stops[stopIndex], stopIndex, coordinate));
    if (layoutError?.stopIndex === stopIndex) {
      const name =
        layoutError.field === 'plannedOffsetSec'
          ? 'offsetMinutes'
          : 'coordinates';
      form.setError(name, { message: layoutError.text });
    }
    setTarget({ index: stopIndex, isNew: stopIndex === stops.length });
    setIsOpen(true);
  }

  function applyStops(nextStops: DraftStop[]): void {
    setStops(nextStops);
    setIsOpen(false);
  }

  const submitStop = form.handleSubmit(values => {
    // The sheet stays pressable while it slides away.
    if (!isOpen) {
      return;
    }
    const fields = buildStopFields(values);
    const edited = isNew
      ? [...stops, { ...fields, key: createLocalId(), waypoints: [] }]
      : updateStop(stops, index, fields);
    const toIndex = values.position - 1;
    const moved = moveStop(edited, index, toIndex);
    // An offset that was typed together with the new position is meant for that position.
    applyStops(
      dirtyFields.offsetMinutes ? updateStop(moved, toIndex, fields) : moved,
    );
  });

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      setIsOpen(false);
    }
  }

  return {
    control: form.control,
    index,
    isNew,
    isOpen,
    closeSheet,
    openStop,
    openNewStop: (coordinate?: Coordinate) =>
      openStop(stops.length, coordinate),
    removeOpenStop: () => isOpen && applyStops(removeStop(stops, index)),
    submitStop,
  };
}
