import { LIMITS, isApiError } from '@inyeon/contract';
import type { CaptureSource } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { newId } from '../../services/newId';
import { useOutbox, usePhotoIntake } from '../../services/outbox/OutboxProvider';
import type { ItemOf } from '../../services/outbox/tasks';
import { useSnack } from '../../ui/useSnack';

/** The photos of one visit to the camera. */
export interface Run {
  batchId: string;
  taken: number;
  room: number;
  /**
   * In batch mode these join the run. Otherwise one photo opens Review, and several open the queue.
   * Resolves to whether another screen is opening.
   */
  take(uris: string[], source: CaptureSource): Promise<boolean>;
  remove(id: string): void;
}

const HEAD_START_MS = 30;

/** Drawing Review would hold up the upload. Once that is under way, Review is drawn while the server reads. */
const headStart = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));

export function useRun(inBatchMode: boolean): Run {
  const { t } = useTranslation();
  const router = useRouter();
  const snack = useSnack();
  const outbox = useOutbox();
  const intake = usePhotoIntake();
  const [batchId] = useState(newId);
  // A store, so that a shot sees the count of the one before it even if nothing has been drawn between them.
  const [counter] = useState(() => createStore(() => 0));
  const taken = useStore(counter);
  const count = (change: number): void => counter.setState((before) => before + change);

  async function keep(uri: string, input: ItemOf<'capture'>['input']): Promise<boolean> {
    try {
      await intake.add(uri, input);
      return true;
    } catch (error) {
      if (isApiError(error)) snack.error(error);
      else
        snack.show({
          kind: 'bad',
          title: t('capture.camera.notKept'),
          text: t('capture.camera.notKeptHint'),
        });
      return false;
    }
  }

  async function addToBatch(uris: string[], source: CaptureSource): Promise<void> {
    const fitting = uris.slice(0, LIMITS.batchPhotos - counter.getState());
    count(fitting.length);
    if (fitting.length < uris.length) {
      snack.show({
        kind: 'bad',
        title: t('capture.camera.leftOut', { total: uris.length - fitting.length }),
        text: t('capture.camera.leftOutHint', { limit: LIMITS.batchPhotos }),
      });
    }
    for (const uri of fitting) if (!(await keep(uri, { id: newId(), batchId, source }))) count(-1);
  }

  return {
    batchId,
    taken,
    room: LIMITS.batchPhotos - taken,
    async take(uris, source) {
      const [first, ...others] = uris;
      if (!first) return false;
      if (inBatchMode || others.length > 0) {
        void addToBatch(uris, source);
        if (!inBatchMode) router.dismissTo('/queue');
        return !inBatchMode;
      }
      const id = newId();
      if (!(await keep(first, { id, source }))) return false;
      await headStart();
      router.replace(`/review/${id}`);
      return true;
    },
    remove(id) {
      outbox.enqueue({ kind: 'discard', input: { id } });
      count(-1);
    },
  };
}
