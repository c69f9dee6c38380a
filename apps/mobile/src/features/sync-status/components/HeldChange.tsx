import type { NotSyncedItem } from '@companion/client';
import {
  editInWords,
  formatInstant,
  hasFile,
  readFields,
  rowInWords,
  rulesOf,
  type FieldInWords,
} from '@companion/domain';
import { Button, ButtonRow, Card, Text, ValueRow } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '@/shared/failures';
import { PhotoImage } from '@/shared/photos/PhotoImage';
import { useDiscard, useRetry } from '../queries';

function heldInWords({ action, rows: [row], fields }: NotSyncedItem): FieldInWords[] {
  const rules = rulesOf(row?.entity ?? '');
  if (!rules) return [];
  return action === 'update'
    ? editInWords(rules, fields, row?.fields)
    : rowInWords(rules, readFields(rules, row?.fields) ?? {});
}

export function HeldChange({ item }: { item: NotSyncedItem }): ReactNode {
  const retry = useRetry(item);
  const discard = useDiscard(item);
  const [row] = item.rows;
  const rules = rulesOf(row?.entity ?? '');
  const label = rules?.label ?? 'Entry';
  const fields = heldInWords(item);
  const photos = item.rows.filter(hasFile);
  const canRetry = !(item.action === 'create' && rules?.createdOnline);
  return (
    <Card className="gap-3">
      <View>
        <Text variant="label">{formatInstant(item.refusedAt)}</Text>
        <Text variant="heading">{item.action === 'delete' ? `${label} not deleted` : label}</Text>
        {item.vehicleName && (
          <Text variant="small" tone="secondary">
            For {item.vehicleName}
          </Text>
        )}
        <Text variant="small" weight="medium" tone="caution">
          {item.detail}
        </Text>
      </View>
      {fields.length > 0 && (
        <Card variant="inset" className="py-1">
          {fields.map((field, index) => (
            <ValueRow key={index} {...field} />
          ))}
        </Card>
      )}
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map(({ id }, index) => (
            <View key={id} className="h-24 w-24 overflow-hidden rounded-control">
              <PhotoImage id={id} label={`Photo ${index + 1}`} />
            </View>
          ))}
        </View>
      )}
      <FailureNotice title="That didn't work" error={retry.error ?? discard.error} />
      <ButtonRow>
        <Button variant="secondary" label="Discard" onPress={() => discard.mutate()} />
        {canRetry && <Button variant="tinted" label="Retry" busy={retry.isPending} onPress={() => retry.mutate()} />}
      </ButtonRow>
    </Card>
  );
}
