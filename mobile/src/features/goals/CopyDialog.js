import max from 'lodash/max';
import xor from 'lodash/xor';
import { useState } from 'react';
import { View } from 'react-native';
import { periodOfGoal } from '../../../../domain/goals';
import { stepPeriod } from '../../../../domain/periods';
import { copyGoals } from '../../api/goals';
import { useAction } from '../../api/useAction';
import { Dialog, Row, Text } from '../../components/ui';
import { space } from '../../theme';
import { periodName, useWording } from '../reports/periods';
import { formatAmount, madeMessage } from './wording';

/** Of goals that are over, only the latest are worth repeating. */
function likelyChoice(goals) {
  const latest = max(goals.map((goal) => goal.periodEnd));
  return goals.filter((goal) => goal.daysLeft > 0 || goal.periodEnd === latest).map((goal) => goal.id);
}

export function CopyDialog({ goals, onClose }) {
  const wording = useWording('goals');
  const { t, format } = wording;
  const [chosen, setChosen] = useState(() => likelyChoice(goals));
  const copy = useAction(() => copyGoals(chosen), { success: (made) => madeMessage(made, t), onSuccess: onClose });
  const actions = [
    { label: t('cancel'), variant: 'text', onPress: onClose },
    {
      label: t('copy.submit', { count: chosen.length }),
      disabled: chosen.length === 0,
      busy: copy.busy,
      onPress: () => copy.run(),
    },
  ];
  return (
    <Dialog title={t('copy.action')} actions={actions} onClose={onClose}>
      <Text tone="muted">{t('copy.help')}</Text>
      <View style={{ marginHorizontal: -space.lg }}>
        {goals.map((goal) => {
          const checked = chosen.includes(goal.id);
          const terms = `${t(`metrics.${goal.metric}`)}: ${formatAmount(goal.metric, goal.target, format)}`;
          return (
            <Row
              key={goal.id}
              role="checkbox"
              aria-checked={checked}
              icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              iconTone={checked ? 'primary' : 'muted'}
              title={goal.scopeName}
              subtitle={`${terms} · ${periodName(stepPeriod(periodOfGoal(goal), 1), wording)}`}
              onPress={() => setChosen(xor(chosen, [goal.id]))}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
