import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { Button, Card, FieldFrame, Inline, Row, useField } from '../../components/ui';
import { DragList } from '../../components/ui/list/DragList';
import { StepDialog } from './StepDialog';
import { useStepSummary } from './useStepSummary';

// The server gives a step its real id; this one only tells the rows apart until then.
const blankStep = () => ({
  id: uniqueId('new-'),
  name: '',
  defaultAssignee: { principalType: 'role', principalId: null },
  durationDays: 1,
});

export function StepsField(props) {
  const { t } = useTranslation('processes');
  const { value: steps, onChange, label, error } = useField(props);
  const [edited, setEdited] = useState(null);
  const summaryOf = useStepSummary();

  const without = ({ id }) => steps.filter((step) => step.id !== id);

  function move(from, to) {
    const moved = without(steps[from]);
    moved.splice(to, 0, steps[from]);
    onChange(moved);
  }

  function put(changed) {
    const isNew = steps.every((step) => step.id !== changed.id);
    onChange(isNew ? [...steps, changed] : steps.map((step) => (step.id === changed.id ? changed : step)));
  }

  const renderStep = (step, index) => (
    <Row
      title={`${index + 1}. ${step.name}`}
      subtitle={summaryOf(step)}
      onPress={() => setEdited(step)}
      style={{ flex: 1, borderBottomWidth: 0 }}
      menu={[
        index > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: () => move(index, index - 1) },
        index < steps.length - 1 && { label: t('moveDown'), icon: 'arrow-down', onPress: () => move(index, index + 1) },
        { label: t('edit'), icon: 'pencil-outline', onPress: () => setEdited(step) },
        { label: t('remove'), icon: 'trash-can-outline', danger: true, onPress: () => onChange(without(step)) },
      ]}
    />
  );

  return (
    <FieldFrame label={label} hint={steps.length > 1 && t('stepsHint')} error={error}>
      {steps.length > 0 && (
        <Card padded={false}>
          <DragList items={steps} renderItem={renderStep} onMove={move} />
        </Card>
      )}
      <Inline>
        <Button
          variant="outline"
          icon="plus"
          label={t('addStep')}
          disabled={steps.length >= LIMITS.processSteps}
          onPress={() => setEdited(blankStep())}
        />
      </Inline>
      {edited && <StepDialog step={edited} onDone={put} onClose={() => setEdited(null)} />}
    </FieldFrame>
  );
}
