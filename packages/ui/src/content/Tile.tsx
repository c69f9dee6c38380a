import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { classes } from '../theme/classes.ts';
import { useTextWidth } from '../theme/text-width';
import { TONES, type Tone } from '../theme/tones.ts';
import { IconCircle, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spoken } from './use-announcement.ts';

type Props = {
  icon: Glyph;
  title: string;
  /** A live line, such as "1 open". */
  detail?: string;
  detailTone?: Tone;
  tone?: Tone;
  /** Tints the whole tile, not only its icon. */
  tinted?: boolean;
  /** Makes the tile one of a set of choices. */
  selected?: boolean;
  onPress: () => void;
  testID?: string;
};

export function Tile({
  icon,
  title,
  detail,
  detailTone,
  tone = 'action',
  tinted,
  selected,
  ...rest
}: Props): ReactNode {
  const filled = tinted || selected;
  const outline = filled ? TONES[tone].outline : 'border-outline';
  return (
    <Touchable
      label={spoken(title, detail)}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      className={classes(
        'rounded-card grow gap-3 border p-3.5',
        filled ? TONES[tone].tint : 'bg-card',
        selected ? 'border-action' : outline,
      )}
      {...rest}
    >
      <IconCircle icon={icon} tone={tone} fill={selected ? 'solid' : filled ? 'wash' : 'tint'} />
      <View>
        <Text weight="semibold">{title}</Text>
        {detail ? (
          <Text variant="small" tone={detailTone ?? 'secondary'} weight={detailTone && 'medium'}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const NARROWEST_COLUMN = 128;

/** Two columns of equal width, and rows of equal height. Large text gets one column. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  // Just under half, so that rounding never pushes the second column onto a new row.
  const cell = { flexBasis: '49.5%', flexGrow: 1, minWidth: useTextWidth(NARROWEST_COLUMN) } as const;
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {cells.map((child) => (
        <View key={child.key} className="p-1.5" style={cell}>
          {child}
        </View>
      ))}
      {/* An empty cell stops a last tile from stretching. */}
      <View className="px-1.5" style={cell} />
    </View>
  );
}
