// One user's writes, in order, from the tap until the cache holds their effects.
import type { Problem } from '@core/api/errors';
import type { Receipt, Write } from '@core/api/writes';
import type { Context } from '../context';
import { coalesced } from '../tasks';
import type { UnreadableWrite } from '../types';
import { deletesSubjectOf, idOf, type Item, type Progress } from './item';
import { createQueueDisk, type MakeRoomFor } from './queueDisk';

const byId = (items: Item[]) => new Map(items.map((item) => [idOf(item), item]));
const inOrder = (items: Item[]) => items.sort((a, b) => a.order - b.order);
const movedTo = (progress: Progress, items: Item[]): Item[] =>
  items.map(({ write, order }) => ({ write, order, ...progress }));

export function createWriteQueue(
  context: Context,
  userId: string,
  makeRoomFor: MakeRoomFor,
  onChange: () => void,
) {
  const disk = createQueueDisk(context, userId, makeRoomFor);
  let items: Item[] = [];
  let unreadable: UnreadableWrite[] = [];

  const at = <Stage extends Item['stage']>(...stages: Stage[]) =>
    items.filter((item): item is Item & { stage: Stage } => stages.includes(item.stage as Stage));

  function set(next: Item[]) {
    items = next;
    onChange();
  }

  function update(changed: Item[]) {
    if (changed.length === 0) return;
    const changes = byId(changed);
    set(items.map((item) => changes.get(idOf(item)) ?? item));
  }

  function forget(gone: Item[]) {
    const ids = byId(gone);
    set(items.filter((item) => !ids.has(idOf(item))));
  }

  async function remove(gone: Item[]) {
    if (gone.length === 0) return;
    await disk.remove(gone.map(idOf));
    forget(gone);
  }

  /** In the queue at once, and out of it again if they cannot all be kept. */
  async function add(writes: Write[], firstOrder: number) {
    const added = writes.map((write, index): Item => ({
      write,
      order: firstOrder + index,
      stage: 'storing',
    }));
    set(inOrder([...items, ...added]));
    try {
      await disk.add(added);
    } catch (error) {
      forget(added);
      throw error;
    }
    update(movedTo({ stage: 'waiting' }, added));
  }

  /** Takes in what is on disk, where another tab may have added, retried or discarded writes. */
  async function load() {
    const before = byId(items);
    const found = await disk.read();
    const stored = byId(found.items);
    const held = byId(items);
    // One that this run still holds will be sent all the same.
    unreadable = found.unreadable.filter(({ writeId }) => !held.has(writeId));
    const kept = items.flatMap((item) => {
      const onDisk = stored.get(idOf(item));
      const changedMeanwhile = before.get(idOf(item)) !== item;
      if (changedMeanwhile || onDisk?.stage === item.stage) return item;
      if (item.stage === 'failed') return onDisk ?? [];
      return item.stage === 'waiting' && onDisk ? onDisk : item;
    });
    const isNew = (item: Item) => !before.has(idOf(item)) && !held.has(idOf(item));
    set(inOrder([...kept, ...[...stored.values()].filter(isNew)]));
  }

  return {
    at,
    remove,
    load: coalesced(load),
    idle: disk.idle,
    isOnlyInMemory: disk.isOnlyInMemory,
    unreadable: () => unreadable,

    async discardUnreadable(writeId: string) {
      await disk.remove([writeId]);
      unreadable = unreadable.filter((write) => write.writeId !== writeId);
      onChange();
    },

    // Counting from the time puts the writes of two tabs in the order that they were made.
    append: (writes: Write[]) =>
      add(writes, Math.max(context.clock.nowMs(), (items.at(-1)?.order ?? 0) + 1)),
    prepend: (writes: Write[]) => add(writes, (items[0]?.order ?? 0) - writes.length),

    async acknowledge(sent: Item[], receipt: Receipt) {
      // Retrying a failed write must not bring back what the person went on to delete.
      const moot = at('failed').filter((failed) =>
        sent.some(({ write }) => deletesSubjectOf(write, failed.write)),
      );
      update(movedTo({ stage: 'acknowledged', receipt }, sent));
      await remove(moot).catch(context.reportError);
    },

    /** A write that was retried while it was on its way is not failed, and so goes again. */
    async fail(problems: Map<Item, Problem | undefined>) {
      const failed = items.flatMap((item) => {
        const problem = problems.get(item);
        return problem ? movedTo({ stage: 'failed', problem }, [item]) : [];
      });
      update(failed);
      if (failed.length > 0) await disk.rewrite(failed).catch(context.reportError);
    },

    async retry(failed: Item[]) {
      const waiting = movedTo({ stage: 'waiting' }, failed);
      update(waiting);
      await disk.rewrite(waiting).catch(context.reportError);
    },

    markPulled: (isPulled: (receipt: Receipt) => boolean) =>
      update(
        movedTo(
          { stage: 'pulled' },
          at('acknowledged').filter(({ receipt }) => isPulled(receipt)),
        ),
      ),

    voidReceipts: () => update(movedTo({ stage: 'waiting' }, at('acknowledged', 'pulled'))),
  };
}
