import type { Dealer } from '@companion/domain';
import { Button, ButtonRow, Card, SectionHeading, showToast, ValueRow } from '@companion/ui';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { DealerFinder, dealerName } from '@/features/dealers';
import { callOrShow } from '@/shared/call-or-show';
import type { Draft } from '../use-draft';

export function ShopsStep({ draft: { report, vehicle, change } }: { draft: Draft }): ReactNode {
  const { lat, lng, repairShop } = report;
  function choose({ id, name, address, phone, sample }: Dealer): void {
    change({ repairShop: { id, name: dealerName({ name, sample }), address, phone } });
    showToast(`${name} is in your report`);
  }
  return (
    <>
      <SectionHeading title="Certified repair shops" detail="You can complete and share the report without one." />
      {repairShop && (
        <Card className="gap-1 pt-2">
          <ValueRow label="In your report" value={repairShop.name} detail={repairShop.address} />
          <ButtonRow>
            <Button variant="tinted" icon={Phone} label="Call" onPress={() => void callOrShow(repairShop.phone)} />
            <Button variant="secondary" label="Remove" onPress={() => change({ repairShop: null })} />
          </ButtonRow>
        </Card>
      )}
      <DealerFinder
        certifiedOnly
        start={lat !== null && lng !== null ? { lat, lng } : null}
        startName="the accident"
        unit={vehicle?.odometerUnit}
        chosenId={repairShop?.id}
        chosenLabel="In your report"
        chooseLabel="Put in report"
        onChoose={choose}
      />
    </>
  );
}
