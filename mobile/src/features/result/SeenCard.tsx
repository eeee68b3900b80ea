import type { Seen, SeenKind } from '@contract';
import { Pressable, View } from 'react-native';
import type { Check, Pictures } from '@/api';
import { Card, Icon, Text } from '@/ui';
import { LinkButtons } from './LinkButtons';
import { openPictures, placeOf } from './marks';
import { useText } from './strings';

const KINDS: SeenKind[] = ['item', 'price', 'former_price', 'seller', 'payment', 'company'];

interface Props {
  check: Check;
  pictures: Pictures;
}

/** What the verdict rests on besides its flags. With nothing read, or in an old check, only the link is left. */
export function SeenCard({ check, pictures }: Props) {
  const t = useText();
  if (check.seen.length === 0 && !check.url) return null;

  const rows = KINDS.map((kind) => ({ kind, seen: check.seen.find((each) => each.kind === kind) }))
    // Most prices have no former one, and nothing is missing then.
    .filter(({ kind, seen }) => seen || (kind !== 'former_price' && check.seen.length > 0));
  return (
    <View className="gap-3">
      <Text variant="section" level={2} className="px-1">
        {t('whatWeRead')}
      </Text>
      <Card>
        <View className="overflow-hidden rounded-lg">
          {rows.map((row, index) => (
            <View key={row.kind}>
              {index > 0 && <View className="ml-4 h-px bg-hairline" />}
              <SeenRow {...row} check={check} pictures={pictures} />
            </View>
          ))}
          {check.url && <LinkButtons url={check.url} />}
        </View>
      </Card>
    </View>
  );
}

function SeenRow({ kind, seen, check, pictures }: Props & { kind: SeenKind; seen?: Seen }) {
  const t = useText();
  const place = seen && placeOf(seen, pictures);
  const content = (
    <View className="min-h-touch flex-row gap-3 px-4 py-3">
      <Text variant="small" color="muted" className="w-[30%]">
        {t(`seen.${kind}`)}
      </Text>
      <Text
        variant={seen ? 'label' : 'small'}
        color={seen ? 'ink' : 'muted'}
        selectable={!place}
        className="flex-1"
      >
        {seen?.text ?? t('notShown')}
      </Text>
      {place && <Icon name="expand-outline" size={18} color="action-ink" />}
    </View>
  );
  if (!place) return content;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('wholeScreenshot')}
      onPress={() => openPictures(check.id, place.mark)}
      className="active:bg-inset"
    >
      {content}
    </Pressable>
  );
}
