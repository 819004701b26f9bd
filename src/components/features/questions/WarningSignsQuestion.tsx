import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { WARNING_SIGN_LABELS } from '@/content/answerLabels';
import { toggleItem } from '@/domain/collections';
import { updateDraftAnswers } from '@/stores/draftStore';
import { WARNING_SIGNS, type WarningSign } from '@/types/triage';

/** Never collapsed, because the green banner states that none of these was reported. */
export function WarningSignsQuestion({
  warningSigns,
}: {
  warningSigns: WarningSign[];
}): ReactElement {
  return (
    <ListCard>
      <ListRow icon={ListChecks} title="More warning signs" detail="Do any of these apply?" />
      {WARNING_SIGNS.map((sign) => (
        <SelectionRow
          key={sign}
          role="checkbox"
          label={WARNING_SIGN_LABELS[sign]}
          isSelected={warningSigns.includes(sign)}
          onPress={() => updateDraftAnswers({ warningSigns: toggleItem(warningSigns, sign) })}
        />
      ))}
    </ListCard>
  );
}
