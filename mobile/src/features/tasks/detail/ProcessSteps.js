import { useTranslation } from 'react-i18next';
import { Card, Row, Section } from '../../../components/ui';

/** The steps on either side of this one open their tasks, for whoever sees those. */
export function ProcessSteps({ task }) {
  const { t } = useTranslation('tasks');
  const { name, steps, previousTaskId, nextTaskId } = task.process;
  const current = steps.findIndex((step) => step.id === task.stepId);
  const neighbours = { [current - 1]: previousTaskId, [current + 1]: nextTaskId };
  return (
    <Section title={t('processNamed', { name })}>
      <Card padded={false}>
        {steps.map((step, index) => (
          <Row
            key={step.id}
            title={`${index + 1}. ${step.name}`}
            subtitle={index === current ? t('thisTask') : neighbours[index] && t('openItsTask')}
            icon={index === current ? 'arrow-right-circle' : 'circle-small'}
            iconTone={index === current ? 'primary' : 'muted'}
            href={neighbours[index] ? `/tasks/${neighbours[index]}` : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
