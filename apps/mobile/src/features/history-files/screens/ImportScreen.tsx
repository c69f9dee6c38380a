import { planImport, type Answers, type ImportPlan } from '@companion/client/history-import';
import { Button, FlowShell } from '@companion/ui';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactNode } from 'react';
import { FailureNotice, Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useToday } from '@/shared/use-today';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { counted } from '@/shared/wording';
import { FileSummary, Problems, RecordList, Remarks } from '../components/ImportPreview';
import { LineSheet, type OpenLine } from '../components/LineSheet';
import { Questions } from '../components/Questions';
import { Sources } from '../components/Sources';
import { useAllRecords, useChooseFile, useImport, type ChosenFile } from '../queries';

function importLabel({ unanswered, records }: ImportPlan): string {
  if (unanswered.length > 0) return `${counted(unanswered.length, 'question')} to answer`;
  return `Import ${counted(records.length, 'record')}`;
}

function Import({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const [file, setFile] = useState<ChosenFile>();
  const [answers, setAnswers] = useState<Answers>({});
  const [openLine, setOpenLine] = useState<OpenLine>();
  const today = useToday();
  const records = useAllRecords(vehicle.id);
  const existing = records.data;
  const plan = useMemo(
    () => file && existing && planImport(file.sheet, { vehicle, existing, today }, answers),
    [file, existing, vehicle, today, answers],
  );
  const saving = useImport(vehicle);
  const choosing = useChooseFile((chosen) => {
    setFile(chosen);
    setAnswers({});
    saving.reset();
  });
  const release = useLeaveGuard(answers.odometers !== undefined);
  const close = (): void => goBack(routes.maintenance(vehicle.id, { tab: 'history' }));

  function answer({ odometers, ...choices }: Answers): void {
    setAnswers({ ...answers, ...choices, ...(odometers && { odometers: { ...answers.odometers, ...odometers } }) });
  }

  function save(ready: ImportPlan): void {
    saving.mutate(ready, {
      onSuccess({ saved, toFix }) {
        setOpenLine(toFix);
        if (!saved) return;
        release();
        close();
      },
    });
  }

  const hasWork = plan && plan.records.length + plan.unanswered.length > 0;
  const choose = {
    icon: FolderOpen,
    label: file ? 'Choose another file' : 'Choose a CSV file',
    busy: choosing.isPending,
    onPress: () => choosing.mutate(),
  };
  const footer = (
    <>
      <FailureNotice title="Couldn't open that file" error={choosing.error} />
      <FailureNotice title="Nothing was imported" error={saving.error} />
      {hasWork ? (
        <Button
          size="large"
          label={importLabel(plan)}
          disabled={plan.unanswered.length > 0}
          busy={saving.isPending}
          onPress={() => save(plan)}
        />
      ) : (
        <Button size="large" {...choose} />
      )}
    </>
  );
  return (
    <FlowShell title="Import history" subtitle={vehicle.nickname} onClose={close} footer={footer}>
      <Loaded query={records} what="the history">
        {() =>
          file && plan ? (
            <>
              <FileSummary name={file.name} plan={plan} />
              <Questions questions={plan.questions} answers={answers} onAnswer={answer} onOpen={setOpenLine} />
              <Problems problems={plan.problems} />
              <RecordList records={plan.records} onOpen={setOpenLine} />
              <Remarks remarks={file.sheet.remarks} />
              {hasWork && <Button variant="secondary" {...choose} />}
            </>
          ) : (
            <Sources />
          )
        }
      </Loaded>
      <LineSheet open={openLine} onAnswer={answer} onClose={() => setOpenLine(undefined)} />
    </FlowShell>
  );
}

export function ImportScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <Import vehicle={vehicle} />}</VehicleRoute>;
}
