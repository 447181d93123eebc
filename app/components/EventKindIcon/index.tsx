import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/config/theme';
import type { BuiltInKindKey, EventKind } from '@/domain/eventKind';

const APPEARANCES: Record<BuiltInKindKey | 'custom', { icon: IconName; tone: Tone }> = {
  directVisit: { icon: 'walk', tone: 'primary' },
  phoneCall: { icon: 'phone-outline', tone: 'info' },
  mailing: { icon: 'email-outline', tone: 'warning' },
  tradeFairContact: { icon: 'badge-account-outline', tone: 'success' },
  homeVisit: { icon: 'home-outline', tone: 'primary' },
  custom: { icon: 'tag-outline', tone: 'neutral' },
};

export function getKindAppearance({ builtInKey }: EventKind) {
  return APPEARANCES[builtInKey ?? 'custom'];
}

export function EventKindIcon({ kind }: { kind: EventKind }) {
  return <IconTile {...getKindAppearance(kind)} size={36} isRound />;
}
