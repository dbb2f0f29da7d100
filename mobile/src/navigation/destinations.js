/** The six tabs. `owns` lists the first path segments of the screens that belong to each. */
export const DESTINATIONS = [
  { key: 'home', route: 'index', href: '/', icon: 'home-outline', activeIcon: 'home', owns: [''] },
  {
    key: 'documents',
    route: 'documents',
    href: '/documents',
    icon: 'folder-outline',
    activeIcon: 'folder',
    owns: ['documents', 'folders', 'search'],
  },
  {
    key: 'tasks',
    route: 'tasks',
    href: '/tasks',
    icon: 'checkbox-marked-circle-outline',
    activeIcon: 'checkbox-marked-circle',
    owns: ['tasks', 'projects', 'processes'],
  },
  {
    key: 'loans',
    route: 'loans',
    href: '/loans',
    icon: 'book-arrow-right-outline',
    activeIcon: 'book-arrow-right',
    owns: ['loans'],
  },
  {
    key: 'meetings',
    route: 'meetings',
    href: '/meetings',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    owns: ['meetings'],
  },
  {
    key: 'reports',
    route: 'reports',
    href: '/reports',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
    owns: ['reports', 'goals'],
  },
];

/** The account menu, and the foot of the side rail. */
export const ACCOUNT_DESTINATIONS = [
  {
    key: 'admin',
    href: '/admin',
    icon: 'shield-account-outline',
    activeIcon: 'shield-account',
    owns: ['admin'],
    permission: 'admin',
  },
  { key: 'settings', href: '/settings', icon: 'cog-outline', activeIcon: 'cog', owns: ['settings'] },
];

export const isAt = (destination, pathname) => destination.owns.includes(pathname.split('/')[1]);
