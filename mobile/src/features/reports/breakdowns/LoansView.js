import { Notice, Section } from '../../../components/ui';
import { recordsLink, reportLink } from '../address';
import { BarList } from '../charts/BarList';
import { LoanTrend } from '../charts/trends';
import { Grid } from '../Grid';
import { Panel } from '../Panel';
import { useWording } from '../periods';
import { columnsOf } from './columns';
import { Table } from './Table';

const COLUMNS = ['borrowed', 'returned', 'returnedOnTime', 'overdue'];

function MostBorrowed({ report }) {
  const { t } = useWording();
  const bars = report.mostBorrowed.map(({ id, title, borrowed }) => ({
    label: title,
    value: borrowed,
    tone: 'blue',
    href: recordsLink(report, 'loans', 'borrowed', { documentId: id, row: title }),
  }));
  return (
    <Panel
      title={t('mostBorrowed.title')}
      note={t('mostBorrowed.note')}
      empty={bars.length === 0 && t('mostBorrowed.empty')}
    >
      <BarList bars={bars} />
    </Panel>
  );
}

function Borrowers({ report }) {
  const wording = useWording();
  const { t } = wording;
  function propsOf({ id, name, canViewReport }) {
    const linkOf = (figure) => recordsLink(report, 'loans', figure, { personId: id, row: name });
    return { linkOf, href: canViewReport ? reportLink('user', id, report) : linkOf('borrowed') };
  }
  const total = { figures: report.loans, linkOf: (figure) => recordsLink(report, 'loans', figure) };
  return (
    <Section title={t('loansByPerson')}>
      <Table
        nameLabel={t('by.person')}
        rows={report.loansByPerson}
        total={total}
        columns={columnsOf('loans', COLUMNS, wording)}
        initialOrder={{ key: 'borrowed', descending: true }}
        propsOf={propsOf}
      />
    </Section>
  );
}

export function LoansView({ report }) {
  const { t } = useWording();
  const group = report.scope.loansGroupName;
  return (
    <>
      {group && <Notice message={t('caption.groupLoans', { group })} />}
      <Grid wide={2}>
        <LoanTrend report={report} />
        <MostBorrowed report={report} />
      </Grid>
      {report.loansByPerson.length > 0 && <Borrowers report={report} />}
    </>
  );
}
