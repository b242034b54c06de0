import { IconRow } from '@/components/content/IconRow';
import { Panel } from '@/components/content/Panel';
import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { usePalette } from '@/components/hooks/use-look';
import { plusDays } from '@/lib/pay/days';
import { rulesOn } from '@/lib/pay/rule-history';
import { namesIn, RULE_FIELDS } from '@/lib/pay/rules';
import type { RuleChange } from '@/lib/pay/types';
import { describeDate } from '@/lib/pay/wording';

import { usePayFigures } from './use-pay-figures';

/** The dated changes since a job's first rules, latest first. */
export function RuleChanges({ history, onRemove }: { history: RuleChange[]; onRemove?: (change: RuleChange) => void }) {
  const palette = usePalette();
  const figures = usePayFigures();
  const changes = history.slice(1).reverse();
  if (changes.length === 0) return null;

  function describe({ from, rules }: RuleChange): string {
    const sides = [rulesOn(history, plusDays(from, -1)), rulesOn(history, from)];
    const lines = namesIn(rules).map((name) => {
      const values = sides.map((side) => figures.ruleValue(RULE_FIELDS[name], side[name], side.currency));
      return `${RULE_FIELDS[name].label} ${values.join(' → ')}`;
    });
    return lines.join('\n');
  }

  return (
    <Panel>
      <Txt kind="caption">Changes to the pay</Txt>
      {changes.map((change) => {
        const date = describeDate(change.from);
        return (
          <IconRow key={date} icon="time-outline" color={palette.accent} name={`From ${date}`} hint={describe(change)}>
            {onRemove && (
              <IconButton
                icon="trash-outline"
                spoken={`Remove the change from ${date}`}
                color={palette.error}
                onPress={() => onRemove(change)}
              />
            )}
          </IconRow>
        );
      })}
    </Panel>
  );
}
