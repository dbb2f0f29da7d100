import { usePermission } from '../../auth/session';
import { useParam } from '../../navigation/useParam';
import { Borrowers } from './tabs/Borrowers';
import { Catalogue } from './tabs/Catalogue';
import { MyHistory } from './tabs/MyHistory';
import { MyLoans } from './tabs/MyLoans';
import { Requests } from './tabs/Requests';

export function LoansScreen() {
  const isLibrarian = usePermission('loans.approve');
  const [asked] = useParam('tab');
  const tab = asked || (isLibrarian ? 'requests' : 'mine');
  if (isLibrarian && tab === 'requests') return <Requests />;
  if (isLibrarian && tab === 'catalogue') return <Catalogue />;
  if (tab === 'history') return isLibrarian ? <Borrowers /> : <MyHistory />;
  return <MyLoans />;
}
