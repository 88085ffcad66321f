import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { listNotSaved, type NotSaved } from '@/lib/sync/not-saved';
import { sameRecord } from '@/lib/sync/outbox';
import type { Shown } from '@/lib/sync/overlay';
import type { QueuedFile } from '@/lib/sync/send-write';
import type { FieldsOf, InputOf, Kind } from '@/shared/records/kinds';
import { rulesOf } from '@/shared/records/kinds';

import type { Load } from './useLoad';
import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

export interface Editing<K extends Kind> {
  kind: K;
  /** Fixed when the editor opens, so saving twice makes one record. */
  id: string;
  /** The live record as the editor found it. Undefined for a new one. */
  record: Shown<K> | undefined;
  /** What the form starts from: the record, under anything reopened from "Not saved". */
  initial: FieldsOf<K> | undefined;
  reopened: NotSaved | undefined;
  save(fields: InputOf<K>, file?: QueuedFile): Promise<boolean>;
}

type Opened<K extends Kind> = Omit<Editing<K>, 'save'>;

/** What an editor route works on, from its `id` and `reopen` params. Null if there is no such record. */
export function useEditing<K extends Kind>(kind: K): { editing: Editing<K> | null; load: Load } {
  const params = useLocalSearchParams<{ id?: string; reopen?: string }>();
  const { newId } = useServices();
  const { outbox } = useAccount().replica;
  const groupId = useGroup().group.id;
  const { byId, load } = useRecords(kind);
  const writer = useRecordWriter(kind);

  function open(id: string): Opened<K> {
    const stored = byId.get(id);
    const record = stored?.deleted ? undefined : stored;
    const reopened = params.reopen
      ? listNotSaved(outbox.writes.get()).find((entry) => sameRecord(entry, { groupId, kind, id }))
      : undefined;
    const initial = (reopened ? { ...stored, ...reopened.fields } : record) as
      FieldsOf<K> | undefined;
    return { kind, id, record, reopened, initial };
  }

  // Once open, the form keeps what was typed, whatever happens to the record meanwhile.
  const [opened, setOpened] = useState(() => (params.id ? null : open(newId())));
  if (!opened) {
    const found = params.id && load.status === 'ready' ? open(params.id) : null;
    if (found?.initial) setOpened(found);
    return { editing: null, load };
  }

  const { id, record, reopened } = opened;

  async function store(fields: InputOf<K>, file?: QueuedFile): Promise<boolean> {
    if (!record) return writer.put(id, fields, file);
    // What was not edited here is not sent, or it would undo other people's changes.
    const edited = Object.entries(fields).filter(
      ([name, value]) => value !== Reflect.get(record, name),
    );
    if (edited.length === 0) return true;
    return rulesOf(kind).mergesFields
      ? writer.patch(id, Object.fromEntries(edited) as Partial<InputOf<K>>)
      : writer.put(id, fields, file);
  }

  async function save(fields: InputOf<K>, file?: QueuedFile): Promise<boolean> {
    if (reopened && byId.get(id)?.deleted && !(await writer.restore(id))) return false;
    const saved = await store(fields, file);
    if (saved && reopened) await outbox.remove(reopened.writes);
    return saved;
  }

  return { editing: { ...opened, save }, load: { status: 'ready' } };
}
