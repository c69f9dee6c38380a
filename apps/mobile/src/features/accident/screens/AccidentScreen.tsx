import { Button, ButtonRow, FlowShell, Notice, Segments, useAnnouncement } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FailureNotice, Loaded } from '@/shared/failures';
import { IntakeNotice } from '@/shared/photos/IntakeNotice';
import { usePhotoIntake } from '@/shared/photos/use-photo-intake';
import { goBack } from '@/shared/routes';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { DetailsStep } from '../components/DetailsStep';
import { PHOTO_LIMIT, PhotosStep } from '../components/PhotosStep';
import { ReportNotices } from '../components/ReportNotices';
import { SafetyPanel } from '../components/SafetyPanel';
import { ShopsStep } from '../components/ShopsStep';
import { useOpenedReport, type OpenedReport, type WantedReport } from '../opened-report';
import { useReportActions } from '../report-actions';
import { useDraft } from '../use-draft';

const TITLE = 'Accident';

const STEPS = [
  { value: 'details', label: 'Details' },
  { value: 'photos', label: 'Photos' },
  { value: 'shops', label: 'Shops' },
] as const;

type Params = Pick<WantedReport, keyof WantedReport> & { step?: string };

function ReportFlow({ opened, step: wantedStep }: { opened: OpenedReport; step?: string }): ReactNode {
  const draft = useDraft(opened);
  const intake = usePhotoIntake();
  const actions = useReportActions(draft);
  useLeaveGuard(Boolean(draft.failure || intake.retry) && !draft.isGone);
  const index = Math.max(
    0,
    STEPS.findIndex(({ value }) => value === wantedStep),
  );
  const [{ value: step } = STEPS[0], next] = STEPS.slice(index);
  const isComplete = draft.report.status === 'complete';
  const standing = isComplete ? 'Complete' : draft.isSaved && !draft.failure ? 'Draft saved' : undefined;
  useAnnouncement(isComplete ? undefined : standing);
  const goTo = (value: string): void => router.setParams({ step: value });

  const footer = (
    <>
      {draft.isGone && actions.variables !== 'delete' && (
        <Notice
          tone="caution"
          title="This report was deleted on another device"
          text="Changes are no longer saved. You can still share what is here."
        />
      )}
      <FailureNotice
        title="Not saved yet"
        error={draft.failure}
        onRetry={() => void draft.save().catch(() => undefined)}
      />
      {!draft.failure && <FailureNotice title="That didn't work" error={actions.error} />}
      {(step === 'photos' || intake.retry) && <IntakeNotice intake={intake} limit={PHOTO_LIMIT} />}
      <ButtonRow>
        <Button
          size="large"
          variant={isComplete ? 'primary' : 'secondary'}
          icon={Share}
          label="Share"
          busy={actions.isPending && actions.variables === 'share'}
          onPress={() => actions.mutate('share')}
        />
        {!isComplete && next && <Button size="large" label="Next" onPress={() => goTo(next.value)} />}
        {!isComplete && !next && (
          <Button size="large" label="Complete" disabled={draft.isGone} onPress={() => actions.mutate('complete')} />
        )}
      </ButtonRow>
    </>
  );
  const notices = (
    <ReportNotices draft={draft} isResumed={opened.isResumed} onAttach={() => actions.mutate('attach')} />
  );
  return (
    <FlowShell
      title={TITLE}
      subtitle={[draft.vehicle?.nickname, standing].filter(Boolean).join(' · ') || 'Saved as you go'}
      progress={{ step: index + 1, of: STEPS.length }}
      pinned={<Segments tabs label="Steps" options={STEPS} value={step} onChange={goTo} />}
      onClose={() => goBack()}
      footer={footer}
    >
      {step === 'details' && <DetailsStep draft={draft} notices={notices} />}
      {step === 'details' && draft.isSaved && (
        <Button
          variant="quiet"
          tone="danger"
          icon={Trash}
          label="Delete report"
          busy={actions.isPending && actions.variables === 'delete'}
          onPress={() => actions.mutate('delete')}
        />
      )}
      {step === 'photos' && <PhotosStep draft={draft} intake={intake} />}
      {step === 'shops' && <ShopsStep draft={draft} />}
    </FlowShell>
  );
}

export function AccidentScreen(): ReactNode {
  const { step, ...wanted } = useLocalSearchParams<Params>();
  const opened = useOpenedReport(wanted);
  if (opened.data) return <ReportFlow opened={opened.data} step={step} />;
  return (
    <FlowShell title={TITLE} onClose={() => goBack()}>
      <SafetyPanel vehicleId={wanted.vehicleId} />
      <Loaded query={opened} what="the report">
        {() => null}
      </Loaded>
    </FlowShell>
  );
}
