import { joinEdits } from '@companion/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAccount } from '@/shared/app-state';
import { useOwnedVehicles, type OwnedVehicle } from '@/shared/queries';
import { captionTyping, typingBetween, withTyping, type Report, type ReportFields, type Typing } from './draft-store';
import { DraftWriter } from './draft-writer';
import type { OpenedReport } from './opened-report';
import { useStoredReport } from './queries';
import { useScenePosition, type ScenePosition } from './use-scene-position';

export interface Draft {
  report: Report;
  vehicle: OwnedVehicle | undefined;
  isSaved: boolean;
  /** Deleted while it was open here. */
  isGone: boolean;
  position: ScenePosition;
  failure: unknown;
  change(changed: Partial<ReportFields>): void;
  setCaption(photoId: string, caption: string): void;
  save(): Promise<void>;
}

/** The stored report with the changes that are still on their way laid over it, so another phone's edits show too. */
export function useDraft({ report: opened, typed, isNew }: OpenedReport): Draft {
  const { store } = useAccount();
  const [failure, setFailure] = useState<unknown>(null);
  const [hasSettled, setHasSettled] = useState(false);
  const [writer] = useState(
    () =>
      new DraftWriter(store, opened, !isNew, {
        onCreated: () => router.setParams({ reportId: opened.id, fresh: undefined }),
        onSettled: () => setHasSettled(true),
        onFailure: setFailure,
      }),
  );
  useEffect(() => () => writer.close(), [writer]);

  const stored = useStoredReport(opened.id).data;
  const [lastStored, setLastStored] = useState<Report>();
  const [unsettled, setUnsettled] = useState(typed);
  if (stored && (stored !== lastStored || hasSettled)) {
    setHasSettled(false);
    setLastStored(stored);
    setUnsettled(typingBetween(stored, withTyping(stored, unsettled)));
  }
  const show = (typing: Typing): void => setUnsettled((before) => joinEdits(before, typing));

  // Only a report begun just now was made where the phone is.
  const position = useScenePosition(isNew, (found) => {
    show(found);
    writer.prefill(found);
  });

  const report = withTyping(lastStored ?? opened, unsettled);
  return {
    report,
    vehicle: useOwnedVehicles().data?.find(({ id }) => id === report.parentId),
    isSaved: Boolean(stored),
    isGone: lastStored !== undefined && stored === null,
    position,
    failure,
    change(changed) {
      const typing = typingBetween(report, { ...report, ...changed });
      show(typing);
      writer.change(typing);
    },
    setCaption: (photoId, caption) => writer.change(captionTyping(photoId, caption)),
    save: () => writer.save(),
  };
}
