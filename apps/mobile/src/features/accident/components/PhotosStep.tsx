import { accidentPhotoEntity, SHOT_TITLES, SHOTS, type Shot } from '@companion/domain';
import { Card, Icon, Notice, RoundButton, SectionHeading, Text, useCramped } from '@companion/ui';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/app-state';
import { Thumbnails } from '@/shared/photos/PhotoImage';
import type { PhotoIntake } from '@/shared/photos/use-photo-intake';
import { useReportPhotos } from '../queries';
import type { Draft } from '../use-draft';
import { CameraSheet } from './CameraSheet';
import { PhotoSheet } from './PhotoSheet';

export const PHOTO_LIMIT = accidentPhotoEntity.maxPerParent;

const HINTS: Record<Shot, string> = {
  scene: 'Step back, so that every vehicle is in view',
  ownDamage: 'From a few steps away, then close up',
  theirDamage: 'Every side that was hit',
  plates: 'Of each vehicle involved',
  insuranceCard: 'Check that the policy number is sharp',
  road: 'Signs, lights, skid marks and debris',
  other: 'Whatever may matter later',
};

export function PhotosStep({ draft, intake }: { draft: Draft; intake: PhotoIntake }): ReactNode {
  const { store } = useAccount();
  const reportId = draft.report.id;
  const photos = useReportPhotos(reportId).data;
  const [aimingAt, setAimingAt] = useState<Shot | null>(null);
  const [viewedId, setViewedId] = useState<string>();
  const cramped = useCramped();
  const count = photos?.length ?? 0;
  const room = PHOTO_LIMIT - count;
  const disabled = !photos || room <= 0 || intake.busy;

  function add(shot: Shot, source: Parameters<PhotoIntake['add']>[0]): void {
    intake.add(source, room, async ({ bytes, width, height }) => {
      await draft.save();
      await store.addPhoto('accidentPhoto', reportId, bytes, {
        shot,
        width,
        height,
        takenAt: new Date().toISOString(),
      });
    });
  }

  return (
    <>
      <SectionHeading
        title={`${count} of ${PHOTO_LIMIT} photos`}
        detail={intake.busy ? 'Saving…' : 'Take them only where you are safe from traffic.'}
      />
      {room <= 0 && <Notice text={`A report holds up to ${PHOTO_LIMIT} photos. Delete one to add another.`} />}
      {SHOTS.map((shot) => {
        const title = SHOT_TITLES[shot];
        const taken = photos?.filter((photo) => photo.shot === shot) ?? [];
        return (
          <Card key={shot} className="gap-3">
            <View className="flex-row flex-wrap items-center gap-2">
              <View className={cramped ? 'w-full' : 'flex-1'}>
                <View className="flex-row items-center gap-1.5">
                  {taken.length > 0 && <Icon icon={CircleCheck} tone="good" size={18} />}
                  <Text weight="semibold" className="shrink">
                    {title}
                  </Text>
                </View>
                <Text variant="small" tone="secondary">
                  {HINTS[shot]}
                </Text>
              </View>
              <RoundButton
                size="large"
                icon={Images}
                label={`Choose photos: ${title}`}
                disabled={disabled}
                onPress={() => add(shot, 'gallery')}
              />
              <RoundButton
                size="large"
                variant="tinted"
                icon={Camera}
                label={`Take a photo: ${title}`}
                disabled={disabled}
                onPress={() => setAimingAt(shot)}
              />
            </View>
            <Thumbnails label={title} photos={taken} onOpen={setViewedId} />
          </Card>
        );
      })}
      <CameraSheet
        title={aimingAt && SHOT_TITLES[aimingAt]}
        hint={aimingAt ? HINTS[aimingAt] : undefined}
        onShot={(take) => add(aimingAt ?? 'other', take)}
        onClose={() => setAimingAt(null)}
      />
      <PhotoSheet
        draft={draft}
        photo={photos?.find(({ id }) => id === viewedId)}
        onClose={() => setViewedId(undefined)}
      />
    </>
  );
}
