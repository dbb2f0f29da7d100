import { usePermission } from '../../auth/session';
import { useExactParams } from '../../navigation/useExactParams';
import { Borrowers, Catalogue, Requests } from './librarianTabs';
import { MyHistory, MyLoans } from './memberTabs';

export function LoansScreen() {
  const isLibrarian = usePermission('loans.approve');
  const { tab = isLibrarian ? 'requests' : 'mine', only, q } = useExactParams();
  if (isLibrarian && tab === 'requests') return <Requests only={only} />;
  if (isLibrarian && tab === 'catalogue') return <Catalogue q={q} />;
  if (tab === 'history') return isLibrarian ? <Borrowers q={q} /> : <MyHistory />;
  return <MyLoans only={only} />;
}
