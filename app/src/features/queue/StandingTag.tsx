import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '../../services/captures/standing';
import type { Glyph } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import type { TagKind } from '../../ui/Tag';

const LOOKS: Record<Standing, { kind: TagKind; icon: Glyph }> = {
  offline: { kind: 'outline', icon: CloudOff },
  limit: { kind: 'outline', icon: Clock },
  queued: { kind: 'outline', icon: Clock },
  uploading: { kind: 'plain', icon: CloudUpload },
  recognising: { kind: 'plain', icon: LoaderCircle },
  failed: { kind: 'bad', icon: CircleAlert },
  saved: { kind: 'good', icon: Check },
  requestOpen: { kind: 'outline', icon: Clock },
  requestApproved: { kind: 'good', icon: LockOpen },
  requestRefused: { kind: 'bad', icon: Ban },
  duplicate: { kind: 'plum', icon: Copy },
  repeat: { kind: 'plum', icon: Copy },
  unsure: { kind: 'caution', icon: TriangleAlert },
  clean: { kind: 'plum', icon: Eye },
};

export function StandingTag({ standing, unsure }: { standing: Standing; unsure: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag {...LOOKS[standing]} label={t(`capture.standings.${standing}`, { total: Math.max(1, unsure) })} />
  );
}
