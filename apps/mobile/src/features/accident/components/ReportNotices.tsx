import { formatSceneTime } from '@companion/domain';
import { Notice } from '@companion/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOwnedVehicles } from '@/shared/queries';
import { routes } from '@/shared/routes';
import type { Draft } from '../use-draft';

interface Props {
  draft: Draft;
  isResumed: boolean;
  onAttach: () => void;
}

export function ReportNotices({ draft: { report, vehicle }, isResumed, onAttach }: Props): ReactNode {
  const canAttach = Boolean(useOwnedVehicles().data?.length);
  const startAnother = (): void => router.replace(routes.accident({ vehicleId: vehicle?.id, fresh: 'yes' }));
  return (
    <>
      {isResumed && (
        <Notice
          tone="action"
          title="Continuing your unfinished report"
          text={`It is from ${formatSceneTime(report)}.`}
          action={{ label: 'This is a new accident', onPress: startAnother }}
        />
      )}
      {!vehicle && (
        <Notice
          silent
          text="This report has no vehicle, so it stays on this phone. You can share it now and give it a vehicle later."
          action={canAttach ? { label: 'Choose the vehicle', onPress: onAttach } : undefined}
        />
      )}
    </>
  );
}
