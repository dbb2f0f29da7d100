import { useGoalHistory } from '../../../api/goals';
import { QueryState } from '../../../components/ui';
import { BarList } from '../../reports/charts/BarList';
import { Panel } from '../../reports/Panel';
import { periodName, useWording } from '../../reports/periods';
import { formatAmount, isRate } from '../wording';
import { EACH_MEMBER, scopeTypeOf } from './values';

/** What the last three like periods achieved, so that a target is set on evidence. */
export function PastResults({ subject, scopeId, metric, periodStart, periodEnd }) {
  const wording = useWording('goals');
  const { t, format } = wording;
  const history = useGoalHistory({ scopeType: scopeTypeOf(subject), scopeId, metric, periodStart, periodEnd });
  const barOf = ({ actual, ...period }) => ({
    label: periodName(period, wording),
    value: actual ?? 0,
    text: formatAmount(metric, actual, format),
    tone: 'primary',
  });
  const isEmpty = history.data?.items.every(({ actual }) => actual === null);
  return (
    <Panel
      title={t('history.title')}
      note={subject === EACH_MEMBER && t('history.wholeGroup')}
      empty={isEmpty && t('history.empty')}
    >
      <QueryState query={history} rows={2}>
        {({ items }) => <BarList bars={items.map(barOf)} top={isRate(metric) ? 1 : undefined} />}
      </QueryState>
    </Panel>
  );
}
