import type { ImportPlan, PlannedRecord, Problem } from '@companion/client/history-import';
import { formatCents, formatRecordDate, formatRecordMileage, formatServices } from '@companion/domain';
import { Card, ListRow, Notice, Pill, SectionHeading, Text, useAnnouncement } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/shared/wording';
import { ShortList } from './ShortList';

function headline({ unanswered, records, alreadyThere }: ImportPlan): string {
  if (unanswered.length > 0) return 'A few details first';
  if (records.length > 0) return counted(records.length, 'new record');
  return alreadyThere > 0 ? 'Nothing new' : 'Nothing to import';
}

export function FileSummary({ name, plan }: { name: string; plan: ImportPlan }): ReactNode {
  const badRows = plan.problems.filter(({ line }) => line !== null).length;
  useAnnouncement(headline(plan));
  return (
    <Card variant="lead">
      <Text variant="small" tone="secondary">
        {name}
      </Text>
      <Text variant="title">{headline(plan)}</Text>
      {plan.unanswered.length + plan.records.length + badRows === 0 && plan.alreadyThere > 0 && (
        <Text tone="secondary">Everything in this file is in your history.</Text>
      )}
      {plan.alreadyThere + badRows > 0 && (
        <View className="flex-row flex-wrap gap-2 pt-2">
          {plan.alreadyThere > 0 && <Pill tone="good" label={`${counted(plan.alreadyThere, 'record')} already here`} />}
          {badRows > 0 && <Pill tone="caution" label={`${counted(badRows, 'row')} can't be read`} />}
        </View>
      )}
    </Card>
  );
}

export function Problems({ problems }: { problems: Problem[] }): ReactNode {
  const [first] = problems;
  if (!first) return null;
  if (first.line === null) return <Notice tone="caution" text={first.message} />;
  return (
    <>
      <SectionHeading title="Rows with a problem" detail="Fix them in the file, or import without them." />
      <ShortList items={problems}>
        {({ line, message }) => <ListRow key={line} title={`Line ${line}`} detail={message} />}
      </ShortList>
    </>
  );
}

interface RecordsProps {
  records: PlannedRecord[];
  onOpen: (record: PlannedRecord) => void;
}

export function RecordList({ records, onOpen }: RecordsProps): ReactNode {
  if (records.length === 0) return null;
  return (
    <>
      <SectionHeading title="Preview" detail="Tap one to correct its odometer or leave it out." />
      <ShortList items={records}>
        {(record) => (
          <ListRow
            key={record.line}
            title={formatServices(record.serviceTypes)}
            detail={[formatRecordDate(record), formatRecordMileage(record, record.odometerUnit), record.performedBy]
              .filter(Boolean)
              .join(' · ')}
            value={record.costCents === null ? undefined : formatCents(record.costCents)}
            onPress={() => onOpen(record)}
          />
        )}
      </ShortList>
    </>
  );
}

export function Remarks({ remarks }: { remarks: string[] }): ReactNode {
  return remarks.map((remark) => (
    <Text key={remark} variant="small" tone="faint">
      {remark}
    </Text>
  ));
}
