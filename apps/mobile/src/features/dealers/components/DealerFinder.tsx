import { isFailure } from '@companion/client';
import type { Coordinates, DistanceUnit } from '@companion/domain';
import { EmptyState, LoadingState } from '@companion/ui';
import { useIsFocused } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocation } from '@/device/location';
import { useOnline } from '@/shared/app-state';
import { useNow } from '@/shared/use-today';
import { useDealerSearch, type FoundDealers, type SearchStart } from '../use-dealer-search';
import { DealerResults, type DealerChoice } from './DealerResults';
import { NoStartingPoint, SearchFailure } from './search-states';
import { ZipSearch } from './ZipSearch';

interface Props extends DealerChoice {
  /** Where to search until the owner gives a ZIP code or asks for their location. Without it, the phone is asked. */
  start?: Coordinates | null;
  /** Completes "Near …": "the accident". */
  startName?: string;
  unit?: DistanceUnit;
  certifiedOnly?: boolean;
  openOnly?: boolean;
  /** Shown above the results when `openOnly` finds none open. */
  whenNoneOpen?: (found: FoundDealers) => ReactNode;
}

/** Search, map, list and details. It does not scroll by itself: put it in the body of a screen, flow or sheet. */
export function DealerFinder(props: Props): ReactNode {
  const {
    start,
    startName = 'this place',
    unit = 'mi',
    certifiedOnly = false,
    openOnly = false,
    whenNoneOpen,
    ...choice
  } = props;
  const [zip, setZip] = useState<string | null>(null);
  const [askedToLocate, setAskedToLocate] = useState(false);
  const following = zip === null && (askedToLocate || !start);
  // A tab stays mounted when it is left, and must not keep the GPS running.
  const location = useLocation({ enabled: useIsFocused() && following });
  const position = following ? location.fix : start;
  const from: SearchStart | null = zip ? { zip } : position ? { position, following } : null;

  const now = useNow();
  const online = useOnline();
  const { found, error, retry } = useDealerSearch(from, { certifiedOnly, openOnly }, now);
  const unknownZip = zip !== null && isFailure(error, 'notFound') ? error.message : undefined;
  const offline = !online || isFailure(error, 'offline');

  function results(): ReactNode {
    if (!found) {
      if (offline || error) return null;
      return from ? <LoadingState label="Searching for dealers…" /> : <NoStartingPoint status={location.status} />;
    }
    if (found.dealers.length === 0) {
      const title = certifiedOnly ? 'No certified repair shops are listed' : 'No dealers are listed';
      return (
        <EmptyState icon={Store} tone="neutral" title={title} text="None have been published yet. Try again later." />
      );
    }
    const place = zip ? (found.place ?? zip) : following ? 'you' : startName;
    const title = `${openOnly && !found.noneOpen ? 'Open now near' : 'Near'} ${place}`;
    return (
      <>
        {found.noneOpen && whenNoneOpen?.(found)}
        <DealerResults key={place} {...{ found, title, unit, now }} callFirst={openOnly} {...choice} />
      </>
    );
  }

  return (
    <View className="gap-3">
      <ZipSearch
        error={unknownZip}
        locating={following && location.fix !== null}
        onZip={(typed) => (typed !== null && typed === zip ? retry() : setZip(typed))}
        onLocate={() => {
          setZip(null);
          setAskedToLocate(true);
        }}
      />
      {!unknownZip && <SearchFailure {...{ error, offline }} onRetry={from ? retry : undefined} />}
      {results()}
    </View>
  );
}
