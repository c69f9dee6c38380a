import { formatSceneTime } from '@companion/domain';
import { ListRow, RowGroup, SectionHeading } from '@companion/ui';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { routes } from '@/shared/routes';
import type { Report } from '../draft-store';
import { useReports } from '../queries';

export function ReportRows({ reports }: { reports: Report[] }): ReactNode {
  return (
    <RowGroup>
      {reports.map((report) => {
        const isDraft = report.status === 'draft';
        return (
          <ListRow
            key={report.id}
            icon={isDraft ? FilePen : FileCheck}
            tone={isDraft ? 'caution' : 'good'}
            title={formatSceneTime(report)}
            detail={[isDraft ? 'Draft' : 'Complete', report.locationText].filter(Boolean).join(' · ')}
            onPress={() => router.push(routes.accident({ reportId: report.id }))}
          />
        );
      })}
    </RowGroup>
  );
}

/** Nothing, unless a report has no vehicle. */
export function UnattachedReports(): ReactNode {
  const reports = useReports(null).data;
  if (!reports?.length) return null;
  return (
    <>
      <SectionHeading title="Accident reports" detail="Only on this phone, until you give them a vehicle" />
      <ReportRows reports={reports} />
    </>
  );
}
