import { formatCount } from '@companion/domain';
import { ErrorState, LoadingState, RoundButton, Text, useBottomSpace } from '@companion/ui';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PdfViewer, type PdfPosition, type PdfViewerHandle } from '@/device/pdf-viewer';
import { FailureNotice, FailureState } from '@/shared/failures';
import type { SavedManual } from '../saved-manuals';
import { useManualReader } from '../use-manual-reader';

const ZOOM_STEP = 1.5;
const FAILED = "Couldn't open this manual";

function Cover({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView className="absolute inset-0 bg-page" contentContainerClassName="px-gutter grow">
      {children}
    </ScrollView>
  );
}

function Pages({ manual, onFailure }: { manual: SavedManual; onFailure: () => void }): ReactNode {
  const viewer = useRef<PdfViewerHandle>(null);
  const [position, setPosition] = useState<PdfPosition>();
  const { read, error, retry } = useManualReader(manual);
  const paddingBottom = useBottomSpace() - 8;
  return (
    <View className="flex-1">
      <View className="flex-1 border-y border-outline bg-inset">
        <PdfViewer
          ref={viewer}
          title={manual.title}
          sizeBytes={manual.sizeBytes}
          read={read}
          onPosition={setPosition}
          onFailure={onFailure}
        />
      </View>
      {position ? (
        <View className="gap-2 px-gutter pt-2" style={{ paddingBottom }}>
          <FailureNotice title="Couldn't load more pages" error={error} onRetry={retry} />
          <View className="flex-row items-center gap-2">
            <Text tabular tone="secondary" className="flex-1">
              {`Page ${formatCount(position.page)} of ${formatCount(position.pageCount)}`}
            </Text>
            <RoundButton icon={ZoomOut} label="Zoom out" onPress={() => viewer.current?.zoom(1 / ZOOM_STEP)} />
            <RoundButton icon={ZoomIn} label="Zoom in" onPress={() => viewer.current?.zoom(ZOOM_STEP)} />
          </View>
        </View>
      ) : (
        <Cover>
          {error ? (
            <FailureState title={FAILED} error={error} onRetry={retry} />
          ) : (
            <LoadingState label="Opening the manual…" />
          )}
        </Cover>
      )}
    </View>
  );
}

export function ManualPages({ manual }: { manual: SavedManual }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (!hasFailed) return <Pages manual={manual} onFailure={() => setHasFailed(true)} />;
  return (
    <Cover>
      <ErrorState
        title={FAILED}
        text="Try again. If it still won't open, the file is damaged, and your dealer can get you a copy."
        onRetry={() => setHasFailed(false)}
      />
    </Cover>
  );
}
