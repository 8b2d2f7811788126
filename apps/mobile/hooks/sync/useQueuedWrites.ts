import { useShallow } from 'zustand/react/shallow';

import { useWriteQueueStore, type Write } from '@/stores/writeQueueStore';

/** The queued writes of one kind. Writes of other kinds cause no render. */
export function useQueuedWrites<Kind extends Write['kind']>(kind: Kind): Extract<Write, { kind: Kind }>[] {
  return useWriteQueueStore(
    useShallow(({ writes }) =>
      writes.filter((write): write is Extract<Write, { kind: Kind }> => write.kind === kind),
    ),
  );
}
