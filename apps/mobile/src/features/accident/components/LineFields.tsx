import { ACCIDENT_LIMITS } from '@companion/domain';
import { Button, Divider, TextField, Text, askToConfirm, type TextFieldOptions } from '@companion/ui';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useAccount } from '@/shared/app-state';

type Lines = Record<string, string>;

export type LineLayout<Value> = Partial<Record<keyof Value & string, TextFieldOptions>>;

interface Props<Value> {
  layout: LineLayout<Value>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One short field for each name in the layout. */
export function LineFields<Value extends Lines>({ layout, value, onChange }: Props<Value>): ReactNode {
  return Object.entries(layout as Record<string, TextFieldOptions>).map(([name, options]) => (
    <TextField
      key={name}
      // These are other people's details, which the phone must not fill with its owner's.
      autoComplete="off"
      autoCorrect={false}
      maxLength={ACCIDENT_LIMITS.line}
      {...options}
      value={value[name]}
      onChangeText={(text) => onChange({ ...value, [name]: text })}
    />
  ));
}

interface ListProps<Person> extends Omit<Props<Person[]>, 'layout'> {
  layout: LineLayout<Person>;
  /** "witness". */
  noun: string;
  blank: Omit<Person, 'id'>;
}

export function PeopleFields<Person extends Lines & { id: string }>({
  layout,
  value: people,
  onChange,
  noun,
  blank,
}: ListProps<Person>): ReactNode {
  const { device } = useAccount().store;
  // A part of an id is enough among ten people, and each of their values carries it through sync.
  const add = (): void => onChange([...people, { ...blank, id: device.newId().slice(0, 8) } as Person]);
  async function remove({ id, ...lines }: Person): Promise<void> {
    const question = { title: `Remove this ${noun}?`, confirmLabel: 'Remove', destructive: true };
    if (Object.values(lines).some(Boolean) && !(await askToConfirm(question))) return;
    onChange(people.filter((other) => other.id !== id));
  }
  return (
    <>
      {people.map((person, index) => (
        <Fragment key={person.id}>
          <Text variant="label" level={3}>
            {noun} {index + 1}
          </Text>
          <LineFields
            layout={layout}
            value={person}
            onChange={(next) => onChange(people.map((other) => (other === person ? next : other)))}
          />
          <Button
            variant="quiet"
            tone="danger"
            label={`Remove ${noun} ${index + 1}`}
            onPress={() => void remove(person)}
          />
          <Divider />
        </Fragment>
      ))}
      {people.length < ACCIDENT_LIMITS.people && (
        <Button variant="tinted" icon={Plus} label={`Add a ${noun}`} onPress={add} />
      )}
    </>
  );
}
