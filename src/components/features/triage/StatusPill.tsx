import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';
import { STATUS_TEXT } from '@/content/triageText';
import type { EntryStatus } from '@/domain/scanChain';

import { STATUS_APPEARANCE } from './statusAppearance';

export function StatusPill({ status }: { status: EntryStatus }): ReactElement {
  return <Pill label={STATUS_TEXT[status].shortTitle} {...STATUS_APPEARANCE[status]} />;
}
